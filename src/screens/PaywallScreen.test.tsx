import { screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  pressButtonTwice,
  pressControl,
  renderHome,
} from '@/testing/renderApp';
import { setBillingState } from '@/testing/systemEvents';

async function renderPaywall(billingState) {
  const services = await renderHome({ billingState });
  await openTab('Account');
  await pressButton('Upgrade to Pro');
  return services;
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

it('shows the three benefits and the fair-use cap', async () => {
  await renderPaywall('free');

  expect(screen.getByText('Export')).toBeOnTheScreen();
  expect(screen.getByText('Long decks')).toBeOnTheScreen();
  expect(screen.getByText('Unlimited generation')).toBeOnTheScreen();
  expect(screen.getByText('Fair use: up to 50 decks a day')).toBeOnTheScreen();
});

it("shows the store's price and period with the renewal terms", async () => {
  const { billing } = await renderHome();
  jest.spyOn(billing, 'getProduct').mockResolvedValue({ price: '¥9,800', billingPeriod: 'P1Y' });

  await pressControl('radio', /^Long/);

  expect(screen.getByText('¥9,800')).toBeOnTheScreen();
  expect(screen.getByText('/ year')).toBeOnTheScreen();
  expect(screen.getByText('Renews until you cancel')).toBeOnTheScreen();
});

it('disables Subscribe while the price is loading', async () => {
  await renderPaywall('unresponsive');

  expect(screen.getByText('Loading the price…')).toBeOnTheScreen();
  expect(getButton('Subscribe')).toBeDisabled();
});

it('replaces the price while the store is unreachable', async () => {
  await renderPaywall('unreachable');

  expect(screen.getByText('Store unavailable, try later.')).toBeOnTheScreen();
  expect(getButton('Subscribe')).toBeDisabled();
});

it('loads the price on "Try again"', async () => {
  const services = await renderPaywall('unreachable');
  await pressButton('Restore');
  await setBillingState(services, 'free');

  await pressButton('Try again');

  expect(screen.getByText('$7.99')).toBeOnTheScreen();
  expect(screen.queryByText('Store unavailable, try later.')).toBeNull();
});

it.each([
  ['Subscribe', 'Restore'],
  ['Restore', 'Subscribe'],
])('marks %s busy and disables %s until the store answers', async (busyName, disabledName) => {
  await setBillingState(await renderPaywall('free'), 'unresponsive');

  await pressButton(busyName);

  expect(getButton(busyName)).toBeBusy();
  expect(getButton(disabledName)).toBeDisabled();
});

it.each([
  ['Subscribe', 'free', 'Welcome to Pro'],
  ['Subscribe', 'expired', 'Welcome to Pro'],
  ['Subscribe', 'purchasePending', /^Purchase pending/],
  ['Subscribe', 'purchaseRefused', /^Purchase refused/],
  ['Subscribe', 'unreachable', 'Store unavailable, try later.'],
  ['Restore', 'free', /^Nothing to restore/],
  ['Restore', 'expired', /^Nothing to restore/],
  ['Restore', 'unreachable', 'Store unavailable, try later.'],
])('answers %s in billing state %s with %s', async (buttonName, billingState, expectedText) => {
  await setBillingState(await renderPaywall('free'), billingState);

  await pressButton(buttonName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("shows no message after the store's sheet is cancelled", async () => {
  await renderPaywall('purchaseCancelled');
  const textCount = screen.getAllByText(/./).length;

  await pressButton('Subscribe');

  expect(screen.getAllByText(/./)).toHaveLength(textCount);
  expect(getButton('Subscribe')).not.toBeBusy();
});

it('suggests Restore when the store does not confirm a purchase', async () => {
  const { billing } = await renderPaywall('free');
  jest.spyOn(billing, 'getEntitlement').mockRejectedValue(new Error('store is unreachable'));

  await pressButton('Subscribe');

  expect(screen.getByText(/^Not confirmed yet/)).toBeOnTheScreen();
});

it('starts one purchase for a double tap on Subscribe', async () => {
  const { billing } = await renderPaywall('free');
  jest.spyOn(billing, 'purchase');

  await pressButtonTwice('Subscribe');

  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

it.each([
  ['Terms of use', 'Your subscription'],
  ['Privacy', 'An AI model writes your slides'],
])('links to %s', async (linkName, expectedHeading) => {
  await renderPaywall('free');

  await pressControl('link', linkName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
