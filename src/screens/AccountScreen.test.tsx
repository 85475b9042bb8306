import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { buildDeck, buildSlide } from '@/testing/builders';
import { failNextTransaction } from '@/testing/databaseFaults';
import { openTab, pressButton, pressControl, renderApp, renderHome } from '@/testing/renderApp';
import { setBillingState } from '@/testing/systemEvents';

jest.useFakeTimers();

async function renderAccount({ reminderPermission = 'granted', billingState = 'free' } = {}) {
  const documents = [{ deck: buildDeck(), slides: [buildSlide()] }];
  const services = await renderHome({
    billingState,
    documents,
    generationsUsed: 1,
    reminderPermission,
  });
  await openTab('Account');
  return services;
}

async function countStoredDecks(services) {
  const connection = await services.openDatabase();
  return (await connection.getAllAsync('SELECT id FROM decks', [])).length;
}

describe('plan', () => {
  it.each(['free', 'expired', 'unreachable', 'purchasePending'])(
    'shows the free plan in billing state %s',
    async (billingState) => {
      await renderAccount({ billingState });

      expect(screen.getByText('Free plan')).toBeOnTheScreen();
      expect(screen.getByText('1 of 2 left')).toBeOnTheScreen();
    }
  );

  it.each([
    ['pro', 'Renews'],
    ['proEnding', 'Ends'],
  ])('shows Pro in billing state %s with "%s" and the date', async (billingState, label) => {
    const expectedDate = dayjs().add(1, 'month').format('D MMMM YYYY');

    await renderAccount({ billingState });

    expect(screen.getByText('Deckbeam Pro')).toBeOnTheScreen();
    expect(screen.getByText(`${label} ${expectedDate}`)).toBeOnTheScreen();
  });

  it('follows a refund made outside the app', async () => {
    const services = await renderAccount({ billingState: 'pro' });

    await setBillingState(services, 'expired');

    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  it.each([
    ['pro', 'Deckbeam Pro is restored.'],
    ['free', /^Nothing to restore/],
    ['unreachable', 'Store unavailable, try later.'],
    ['unresponsive', 'Restoring purchases…'],
  ])('answers "Restore purchases" in billing state %s', async (billingState, expectedText) => {
    await renderAccount({ billingState });

    await pressButton('Restore purchases');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("opens the system's subscription settings", async () => {
    const { links } = await renderAccount();

    await pressButton('Manage subscription');

    expect(links.openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  });

  it('reports subscription settings that do not open', async () => {
    const { links } = await renderAccount();
    links.openUrl.mockRejectedValue(new Error('no activity handles the URL'));

    await pressButton('Manage subscription');

    expect(screen.getByText(/^Couldn't open the store/)).toBeOnTheScreen();
  });
});

describe('defaults', () => {
  it('makes Home follow the default language', async () => {
    await renderAccount();
    await pressButton('Default language, English');

    await pressControl('radio', 'Spanish');
    await openTab('Home');

    expect(screen.getByLabelText('Language, Spanish')).toBeOnTheScreen();
  });

  it('makes Home follow the default style after a restart', async () => {
    const services = await renderAccount();
    await pressButton('Default style, Minimal');
    await pressControl('radio', 'Editorial');

    await screen.unmountAsync();
    await renderApp(services);

    expect(screen.getByRole('radio', { name: 'Editorial' })).toBeChecked();
  });

  it('reports and reverts a default that cannot be saved', async () => {
    const services = await renderAccount();
    await pressButton('Default style, Minimal');
    await failNextTransaction(services);

    await pressControl('radio', 'Editorial');

    expect(screen.getByText(/^Couldn't save that setting/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Minimal' })).toBeChecked();
  });
});

describe('reminder', () => {
  it('cancels the pending reminder when switched off', async () => {
    const { stateStore } = (await renderAccount()).reminders;
    const initialReminders = stateStore.getState().pendingReminders;

    await pressControl('switch', 'Reminder');

    expect(initialReminders).toHaveLength(1);
    expect(stateStore.getState().pendingReminders).toHaveLength(0);
  });

  it('reports and reverts a change that cannot be saved', async () => {
    await failNextTransaction(await renderAccount());

    await pressControl('switch', 'Reminder');

    expect(screen.getByText(/^Couldn't change the reminder/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Reminder' })).toBeChecked();
  });

  it('explains a denied permission and offers Settings', async () => {
    const { links } = await renderAccount({ reminderPermission: 'denied' });

    await pressButton('Open Settings');

    expect(screen.getByText('Notifications off in system settings.')).toBeOnTheScreen();
    expect(links.openAppSettings).toHaveBeenCalledTimes(1);
  });
});

describe('"Delete all decks"', () => {
  it.each([
    ['Delete all', 0],
    ['Cancel', 1],
  ])('after %s leaves %i decks', async (buttonName, expectedCount) => {
    const services = await renderAccount();
    await pressButton('Delete all decks');

    await pressButton(buttonName);

    expect(await countStoredDecks(services)).toBe(expectedCount);
  });

  it('reports a failed deletion', async () => {
    await failNextTransaction(await renderAccount());
    await pressButton('Delete all decks');

    await pressButton('Delete all');

    expect(screen.getByText(/^Couldn't delete your decks/)).toBeOnTheScreen();
  });
});
