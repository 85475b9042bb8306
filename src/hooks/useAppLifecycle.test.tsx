import { screen } from '@testing-library/react-native';

import { openTab, renderApp, renderHome, submitTopic } from '@/testing/renderApp';
import { advanceTime, mockAppState } from '@/testing/systemEvents';

const setAppState = mockAppState();

async function returnToForegroundAt(time) {
  await setAppState('background');
  jest.setSystemTime(new Date(time));
  await setAppState('active');
}

function getReminderTimes({ reminders }) {
  return reminders.stateStore.getState().pendingReminders.map(({ at }) => at);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T12:00') }));
afterEach(() => jest.useRealTimers());

describe('entitlement', () => {
  it('shows Home before the store answers', async () => {
    await renderHome({ billingState: 'unresponsive' });

    expect(screen.getByText('2 free today')).toBeOnTheScreen();
  });

  it('is verified again on return to the foreground', async () => {
    const { billing } = await renderHome();
    jest.spyOn(billing, 'getEntitlement');

    await returnToForegroundAt('2027-01-08T13:00');

    expect(billing.getEntitlement).toHaveBeenCalledTimes(1);
  });

  it('shows the end of the grace period while a renewal cannot be verified', async () => {
    const { billing } = await renderHome({ billingState: 'pro' });
    await openTab('Account');
    jest.spyOn(billing, 'getEntitlement').mockRejectedValue(new Error('store is unreachable'));

    await returnToForegroundAt('2027-02-10T12:00');

    expect(screen.getByText(/Active until 15 February 2027$/)).toBeOnTheScreen();
  });
});

describe('daily count', () => {
  it('resets at local midnight while the app is open', async () => {
    jest.setSystemTime(new Date('2027-01-08T23:59:50'));
    await renderHome({ generationsUsed: 2 });
    await screen.findByText('0 free today');

    await advanceTime(10_000);

    expect(screen.getByText('2 free today')).toBeOnTheScreen();
  });

  it('resets on return to the foreground on a later day', async () => {
    await renderHome({ generationsUsed: 2 });

    await returnToForegroundAt('2027-01-09T07:00');

    expect(screen.getByText('2 free today')).toBeOnTheScreen();
  });
});

describe('reminder', () => {
  it('is scheduled 3 days after launch', async () => {
    const services = await renderHome({ reminderPermission: 'granted' });

    expect(getReminderTimes(services)).toEqual([new Date('2027-01-11T12:00')]);
  });

  it('is replaced on return to the foreground', async () => {
    const services = await renderHome({ reminderPermission: 'granted' });

    await returnToForegroundAt('2027-01-10T08:00');

    expect(getReminderTimes(services)).toEqual([new Date('2027-01-13T08:00')]);
  });

  it('is replaced at the next launch', async () => {
    const services = await renderHome({ reminderPermission: 'granted' });
    await screen.unmountAsync();
    jest.setSystemTime(new Date('2027-01-09T08:00'));

    await renderApp(services);

    expect(getReminderTimes(services)).toEqual([new Date('2027-01-12T08:00')]);
  });

  it('requests no permission at first launch', async () => {
    const { reminders } = await renderHome();

    expect(await reminders.permission()).toBe('undetermined');
  });

  it('is first scheduled once a deck is ready', async () => {
    const services = await renderHome();

    await submitTopic();
    await screen.findByRole('button', { name: 'Export' });

    expect(getReminderTimes(services)).toHaveLength(1);
  });
});
