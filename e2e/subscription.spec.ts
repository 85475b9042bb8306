import { expect, test } from './support/fixtures';
import { openPaywallFromAccount, spendFreeGenerations } from './support/subscriptionSteps';

test('acceptance 4: a third generation opens the Paywall and sends no request', async ({
  app,
  generateRequests,
}) => {
  await spendFreeGenerations(app);

  await app.startGeneration();

  await expect(app.getVisibleText('Generate more decks today')).toBeVisible();
  await expect(app.getButton('Subscribe')).toBeEnabled();
  expect(generateRequests).toHaveLength(2);
});

test('acceptance 5: selecting Long opens the Paywall', async ({ app }) => {
  await app.getRadio(/^Long/).click();

  await expect(app.getVisibleText('Make a Long, 15-slide deck')).toBeVisible();
  await expect(app.getButton('Subscribe')).toBeEnabled();
});

test('the server accepts the third generation after subscribing', async ({
  app,
  generateRequests,
}) => {
  await spendFreeGenerations(app);
  await app.startGeneration();

  await app.getButton('Subscribe').dblclick();

  await expect(app.getButton('Export')).toBeVisible();
  expect(generateRequests).toHaveLength(3);
  expect(generateRequests[2].headers().authorization).toMatch(/^AppStore /);
});

test('Pro survives a restart while the store is unreachable', async ({ app }) => {
  await openPaywallFromAccount(app);
  await app.getButton('Subscribe').click();
  await expect(app.getVisibleText(/^Renews \d/)).toBeVisible();
  await app.selectDevOption('Store unreachable');

  await app.launchApp();

  await app.openTab('Account');
  await app.getButton('Restore purchases').click();
  await expect(app.getVisibleText('Store unavailable, try later.')).toBeVisible();
  await expect(app.getVisibleText('Deckbeam Pro')).toBeVisible();
});
