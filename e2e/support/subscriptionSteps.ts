import { expect } from '@playwright/test';

/** Generates the 2 free decks of the day, and returns to Home. */
export async function spendFreeGenerations(app) {
  for (const topic of ['Seed round pitch', 'Urban trees']) {
    await app.generateDeck({ topic, length: 'Short' });
    await app.getButton('Back').click();
  }
}

export async function openPaywallFromAccount(app) {
  await app.openTab('Account');
  await app.getButton('Upgrade to Pro').click();
}

export function getReminderToggle(app) {
  return app.page.getByRole('switch', { name: 'Reminder' });
}

export async function expectPendingReminderCount(app, expectedCount) {
  const panel = app.page.getByRole('dialog', { name: 'Dev panel' });
  const reminderList = panel.getByRole('list', { name: 'Pending reminders' });
  await app.getButton('Open dev panel').click();
  await expect(reminderList).toBeAttached();
  await expect(reminderList.getByRole('listitem')).toHaveCount(expectedCount);
  await panel.getByRole('button', { name: 'Done' }).click();
  await expect(panel).toBeHidden();
  await app.waitForDoubleTapTimeout();
}

/** In the browser, AppState reports `active` on each `visibilitychange` of a visible page. */
export async function returnToForeground(app) {
  await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
