import { array, assert, asyncProperty, boolean, scheduler } from 'fast-check';

import { failNextTransaction } from '@/testing/databaseFaults';
import { createTestServices } from '@/testing/testServices';

import { loadAppContainer } from './appContainer';

async function loadReminderStore(reminderPermission = 'granted') {
  const services = await createTestServices({ reminderPermission });
  const { reminderStore } = await loadAppContainer(services);
  const countPendingReminders = () =>
    services.reminders.stateStore.getState().pendingReminders.length;
  return { ...reminderStore.getState(), services, countPendingReminders };
}

it('follows the last toggle value, with never two pending, in any order of completion', async () => {
  const toggleValues = array(boolean(), { minLength: 1, maxLength: 6 });

  await assert(
    asyncProperty(scheduler(), toggleValues, async (taskScheduler, values) => {
      const { services, setReminderEnabled, countPendingReminders } = await loadReminderStore();
      const { reminders } = services;
      for (const name of ['schedule', 'cancel', 'permission']) {
        reminders[name] = taskScheduler.scheduleFunction(reminders[name].bind(reminders));
      }
      const pendingCounts = [0];
      reminders.stateStore.subscribe(() => pendingCounts.push(countPendingReminders()));
      let lastValue;

      const toggles = values.map(async (value) => {
        lastValue = await taskScheduler.schedule(Promise.resolve(value));
        await setReminderEnabled(value);
      });
      await taskScheduler.waitFor(Promise.all(toggles));

      expect(Math.max(...pendingCounts)).toBeLessThanOrEqual(1);
      expect(countPendingReminders()).toBe(lastValue ? 1 : 0);
    }),
    { numRuns: 40 }
  );
});

it.each(['undetermined', 'denied'])('schedules nothing with permission %s', async (permission) => {
  const { rescheduleReminder, countPendingReminders } = await loadReminderStore(permission);

  await rescheduleReminder();

  expect(countPendingReminders()).toBe(0);
});

it('requests permission and schedules when the reminder is switched on', async () => {
  const { setReminderEnabled, countPendingReminders } = await loadReminderStore('undetermined');

  await setReminderEnabled(true);

  expect(countPendingReminders()).toBe(1);
});

it('does not request permission while the reminder is off', async () => {
  const { services, setReminderEnabled, requestPermission } =
    await loadReminderStore('undetermined');
  await setReminderEnabled(false);

  await requestPermission();

  expect(await services.reminders.permission()).toBe('undetermined');
});

it('cancels a reminder whose id cannot be stored', async () => {
  const { services, rescheduleReminder, countPendingReminders } = await loadReminderStore();
  await failNextTransaction(services);

  await expect(rescheduleReminder()).rejects.toThrow('disk is full');

  expect(countPendingReminders()).toBe(0);
});
