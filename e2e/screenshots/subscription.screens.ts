import { captureScreen } from './captureScreen';
import { expect, test } from '../support/fixtures';
import {
  getReminderToggle,
  openPaywallFromAccount,
  returnToForeground,
  spendFreeGenerations,
} from '../support/subscriptionSteps';

const DAY_MS = 24 * 60 * 60 * 1000;

test('Paywall from the editor', async ({ app, page }) => {
  await app.generateDeck({ length: 'Short' });
  await app.getButton('Export').click();
  await captureScreen(page, 'paywall-export');
});

test('Paywall from Home', async ({ app, page }) => {
  await app.getRadio(/^Long/).click();
  await captureScreen(page, 'paywall-long');
  await app.getButton('Close').click();
  await spendFreeGenerations(app);
  await app.startGeneration();
  await captureScreen(page, 'paywall-generate');
  await app.getButton('Close').click();
  await app.openTab('Account');
  await captureScreen(page, 'account-limit-reached');
});

test('Paywall states', async ({ app, page }) => {
  await app.selectDevOption('Store unresponsive');
  await openPaywallFromAccount(app);
  await captureScreen(page, 'paywall-loading');
  await app.selectDevOption('Store unreachable');
  await captureScreen(page, 'paywall-unavailable');
  await app.selectDevOption('Free');
  await app.getButton('Try again').click();
  await app.getButton('Restore').click();
  await captureScreen(page, 'paywall-nothing-to-restore');

  for (const [name, devOption] of Object.entries({
    refused: 'Purchase refused',
    pending: 'Purchase pending',
    purchasing: 'Store unresponsive',
  })) {
    await app.selectDevOption(devOption);
    await app.getButton('Subscribe').click();
    await captureScreen(page, `paywall-${name}`);
  }
});

test('Paywall success', async ({ app, page }) => {
  await openPaywallFromAccount(app);
  await expect(app.getButton('Subscribe')).toBeEnabled();
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.getButton('Subscribe').click();
  await captureScreen(page, 'paywall-success');
});

test('Account plans', async ({ app, page }) => {
  await app.openTab('Account');
  await captureScreen(page, 'account-free');
  await app.selectDevOption('Pro, renewal off');
  await captureScreen(page, 'account-pro-ending');
  await app.selectDevOption('Pro');
  await captureScreen(page, 'account-pro');
  await app.selectDevOption('Store unresponsive');
  await app.getButton('Restore purchases').click();
  await captureScreen(page, 'account-restoring');
  await page.clock.setSystemTime(Date.now() + 33 * DAY_MS);
  await app.selectDevOption('Store unreachable');
  await captureScreen(page, 'account-pro-unverified');
});

test('Account settings', async ({ app, page }) => {
  await app.openTab('Account');
  await app.selectDevOption('Denied');
  await returnToForeground(app);
  await app.getButton('Delete all decks').scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-notifications-denied');
  await app.selectDevOption('Granted');
  await getReminderToggle(app).click();
  await captureScreen(page, 'account-reminder-off');
  await app.getButton('Delete all decks').click();
  await captureScreen(page, 'account-delete-all');
  await app.getButton('Cancel').click();
  await app.getButton('Default style, Minimal').click();
  await captureScreen(page, 'account-default-style');
});

for (const [name, label, lastSentence] of [
  ['privacy', 'Privacy', /^To erase your decks/],
  ['terms', 'Terms of use', /^Generation needs a connection/],
]) {
  test(label, async ({ app, page }) => {
    await app.openTab('Account');
    await app.getButton(label).click();
    await captureScreen(page, name);
    await app.getVisibleText(lastSentence).scrollIntoViewIfNeeded();
    await captureScreen(page, `${name}-end`);
  });
}
