import { Mutex } from 'async-mutex';
import dayjs from 'dayjs';
import { createStore, type StoreApi } from 'zustand';

import type { ReminderPermission, ReminderService } from '@/services/reminders';

import type { SettingsStore } from './settingsStore';

export const REMINDER_DELAY_DAYS = 3;

export interface ReminderState {
  permission: ReminderPermission;
  /** Cancels the pending reminder and, if reminders are enabled and permitted, schedules one. */
  rescheduleReminder(): Promise<void>;
  /** Shows the system prompt if reminders are enabled and it has never been answered. */
  requestPermission(): Promise<void>;
  setReminderEnabled(reminderEnabled: boolean): Promise<void>;
}

export type ReminderStore = StoreApi<ReminderState>;

export function createReminderStore(
  reminders: ReminderService,
  settingsStore: SettingsStore
): ReminderStore {
  // Overlapping runs would each cancel the same id, and each schedule a reminder.
  const mutex = new Mutex();

  async function cancelReminder(): Promise<void> {
    const { settings, updateSettings } = settingsStore.getState();
    if (!settings.scheduledReminderId) return;

    await reminders.cancel(settings.scheduledReminderId);
    await updateSettings({ scheduledReminderId: null });
  }

  async function scheduleReminder(): Promise<void> {
    const id = await reminders.schedule(dayjs().add(REMINDER_DELAY_DAYS, 'day').toDate());
    try {
      await settingsStore.getState().updateSettings({ scheduledReminderId: id });
    } catch (error) {
      // A reminder whose id is not stored could never be cancelled.
      await reminders.cancel(id);
      throw error;
    }
  }

  const isEnabled = (): boolean => settingsStore.getState().settings.reminderEnabled;

  return createStore<ReminderState>((set, get) => {
    async function replaceReminder(): Promise<void> {
      await cancelReminder();
      const permission = await reminders.permission();
      set({ permission });
      if (isEnabled() && permission === 'granted') await scheduleReminder();
    }

    return {
      permission: 'undetermined',

      rescheduleReminder: () => mutex.runExclusive(replaceReminder),

      requestPermission: () =>
        mutex.runExclusive(async () => {
          if (!isEnabled() || (await reminders.permission()) !== 'undetermined') return;
          await reminders.requestPermission();
          await replaceReminder();
        }),

      async setReminderEnabled(reminderEnabled) {
        await settingsStore.getState().updateSettings({ reminderEnabled });
        await get().rescheduleReminder();
        await get().requestPermission();
      },
    };
  });
}
