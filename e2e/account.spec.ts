import { expect, test } from './support/fixtures';
import {
  expectPendingReminderCount,
  getReminderToggle,
  returnToForeground,
} from './support/subscriptionSteps';

test('acceptance 12: turning the reminder off leaves no notification pending', async ({ app }) => {
  await app.generateDeck({ length: 'Short' });
  await app.getButton('Back').click();
  await app.openTab('Account');
  await expect(getReminderToggle(app)).toBeChecked();
  await expectPendingReminderCount(app, 1);

  await getReminderToggle(app).click();

  await expect(getReminderToggle(app)).not.toBeChecked();
  await expectPendingReminderCount(app, 0);
});

test('flipping the toggle quickly leaves one notification pending', async ({ app }) => {
  await app.openTab('Account');

  await getReminderToggle(app).click({ clickCount: 8 });

  await expect(getReminderToggle(app)).toBeChecked();
  await expectPendingReminderCount(app, 1);
});

test('a permission revoked in the background is shown on return', async ({ app }) => {
  await app.openTab('Account');
  await app.selectDevOption('Denied');

  await returnToForeground(app);

  await expect(app.getVisibleText('Notifications off in system settings.')).toBeVisible();
});
