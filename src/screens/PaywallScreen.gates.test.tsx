import { screen, waitFor } from '@testing-library/react-native';

import { GenerationError } from '@/api/generationError';
import { buildDeck, buildSlide } from '@/testing/builders';
import { openTab, pressButton, pressControl, renderHome, submitTopic } from '@/testing/renderApp';
import { advanceTime, setBillingState } from '@/testing/systemEvents';

import { FakeBilling } from '../../dev/FakeBilling';

/** Exceeds the time for which the Paywall shows its success state. */
const CONTINUATION_TIMEOUT_MS = 3000;

async function openStoredDeck() {
  await openTab('My Decks');
  await pressButton(/^Cooler cities/);
}

const GATES = [
  {
    name: 'a third generation',
    headline: 'Generate more decks today',
    startAction: submitTopic,
    getActionMock: (services) => services.generation.generateSlides,
  },
  {
    name: 'a regeneration after 2 generations',
    headline: 'Regenerate this deck today',
    async startAction() {
      await openStoredDeck();
      await pressButton('Regenerate');
      await pressButton('Replace');
    },
    getActionMock: (services) => services.generation.generateSlides,
  },
  {
    name: 'Export',
    headline: 'Take this deck to PowerPoint',
    async startAction() {
      await openStoredDeck();
      await pressButton('Export');
    },
    getActionMock: (services) => services.exportFiles.shareFile,
  },
];

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T12:00') }));
afterEach(() => jest.useRealTimers());

describe.each(GATES)('$name', ({ headline, startAction, getActionMock }) => {
  async function openPaywall(billingState = 'free') {
    const documents = [{ deck: buildDeck(), slides: [buildSlide()] }];
    const services = await renderHome({ billingState, documents, generationsUsed: 2 });
    await startAction();
    return services;
  }

  async function expectActionCount(services, expectedCount) {
    await waitFor(() => expect(getActionMock(services)).toHaveBeenCalledTimes(expectedCount));
    await advanceTime(CONTINUATION_TIMEOUT_MS);
    expect(getActionMock(services)).toHaveBeenCalledTimes(expectedCount);
  }

  it('opens the Paywall instead of running', async () => {
    const services = await openPaywall();

    expect(await screen.findByRole('heading', { name: headline })).toBeOnTheScreen();
    await expectActionCount(services, 0);
  });

  it('continues once after subscribing', async () => {
    const services = await openPaywall();

    await pressButton('Subscribe');

    await expectActionCount(services, 1);
  });

  it('continues once after restoring', async () => {
    const services = await openPaywall();
    services.billing.restore = () => new FakeBilling('other-phone', 'pro').restore();

    await pressButton('Restore');

    await expectActionCount(services, 1);
  });

  it('continues once after a pending purchase is approved', async () => {
    const services = await openPaywall('purchasePending');
    await pressButton('Subscribe');

    await setBillingState(services, 'pro');

    await expectActionCount(services, 1);
  });

  it('does not continue when Pro arrives after Close', async () => {
    const services = await openPaywall('purchasePending');
    await pressButton('Subscribe');
    await pressButton('Close');

    await setBillingState(services, 'pro');

    await expectActionCount(services, 0);
  });
});

describe('Long', () => {
  it('is selected after subscribing', async () => {
    await renderHome();
    await pressControl('radio', /^Long/);

    await pressButton('Subscribe');

    expect(await screen.findByRole('radio', { name: /^Long/ })).toBeChecked();
  });

  it('is not selected after Close', async () => {
    await renderHome();
    await pressControl('radio', /^Long/);

    await pressButton('Close');

    expect(screen.getByRole('radio', { name: /^Medium/ })).toBeChecked();
  });

  it('opens the Paywall on Generate if Pro has ended since it was selected', async () => {
    const services = await renderHome({ billingState: 'pro' });
    await pressControl('radio', 'Long, 15 slides');
    await setBillingState(services, 'expired');

    await submitTopic();

    expect(screen.getByText('Make a Long, 15-slide deck')).toBeOnTheScreen();
    expect(services.generation.generateSlides).not.toHaveBeenCalled();
  });
});

it('does not continue after Close in the success state', async () => {
  const { generation } = await renderHome({ generationsUsed: 2 });
  await submitTopic();
  await pressButton('Subscribe');

  await pressButton('Close');
  await advanceTime(CONTINUATION_TIMEOUT_MS);

  expect(generation.generateSlides).not.toHaveBeenCalled();
});

it('does not continue a dismissed action after an upgrade from Account', async () => {
  const { generation } = await renderHome({ generationsUsed: 2 });
  await submitTopic();
  await pressButton('Close');
  await openTab('Account');
  await pressButton('Upgrade to Pro');

  await pressButton('Subscribe');

  expect(await screen.findByText(/^Renews \d/)).toBeOnTheScreen();
  expect(generation.generateSlides).not.toHaveBeenCalled();
});

it('continues on return from Terms if Pro arrived while they were open', async () => {
  const services = await renderHome();
  await pressControl('radio', /^Long/);
  await pressControl('link', 'Terms of use');
  await setBillingState(services, 'pro');
  await advanceTime(CONTINUATION_TIMEOUT_MS);

  await pressButton('Close');

  expect(await screen.findByRole('radio', { name: /^Long/ })).toBeChecked();
});

it("continues Generating's Retry into the editor, whose Back leads to Home", async () => {
  const { generation } = await renderHome();
  generation.generateSlides.mockRejectedValueOnce(new GenerationError('dailyLimit', 'HTTP 429'));
  await submitTopic();
  await pressButton('Retry');

  await pressButton('Subscribe');
  await screen.findByRole('button', { name: 'Export' });
  await pressButton('Back');

  expect(await screen.findByLabelText('Topic')).toBeOnTheScreen();
  expect(generation.generateSlides).toHaveBeenCalledTimes(2);
});

it.each([
  ['free', 1, '1 free today'],
  ['pro', 49, '1 left today'],
])('lets a %s user generate after %i generations', async (billingState, generationsUsed, label) => {
  const { generation } = await renderHome({ billingState, generationsUsed });
  await screen.findByText(label);

  await submitTopic();

  expect(generation.generateSlides).toHaveBeenCalledTimes(1);
});

it('shows "Daily limit reached" to a Pro user at 50, and sends no request', async () => {
  const { generation } = await renderHome({ billingState: 'pro', generationsUsed: 50 });
  await screen.findByText('0 left today');

  await submitTopic();

  expect(screen.getByText(/^Daily limit reached/)).toBeOnTheScreen();
  expect(generation.generateSlides).not.toHaveBeenCalled();
});
