import { Mutex } from 'async-mutex';
import dayjs from 'dayjs';
import { createStore, type StoreApi } from 'zustand';

import type { ReminderPermission, ReminderService } from '@/services/reminders';

import type { SettingsStore } from './settingsStore';

const REMINDER_DELAY_DAYS = 3;

export interface ReminderState {
  permission: ReminderPermission;
  /** Cancels the pending reminder and, if reminders are enabled and permitted, schedules one. */
  rescheduleReminder(): Promise<void>;
  /** Shows the system prompt if reminders are enabled and it has never been answered. */
  requestPermission(): Promise<void>;
}

export type ReminderStore = StoreApi<ReminderState>;

export function createReminderStore(
  reminders: ReminderService,
  settingsStore: SettingsStore
): ReminderStore {
  // Overlapping runs would each cancel the same id, and each schedule a reminder.
  const mutex = new Mutex();

  return createStore<ReminderState>((set, get) => ({
    permission: 'undetermined',

    rescheduleReminder: () =>
      mutex.runExclusive(async () => {
        const permission = await reminders.permission();
        set({ permission });

        const { settings, updateSettings } = settingsStore.getState();
        if (settings.scheduledReminderId) await reminders.cancel(settings.scheduledReminderId);

        const scheduledReminderId =
          settings.reminderEnabled && permission === 'granted'
            ? await reminders.schedule(dayjs().add(REMINDER_DELAY_DAYS, 'day').toDate())
            : null;
        await updateSettings({ scheduledReminderId });
      }),

    async requestPermission() {
      const { reminderEnabled } = settingsStore.getState().settings;
      if (!reminderEnabled || (await reminders.permission()) !== 'undetermined') return;

      await reminders.requestPermission();
      await get().rescheduleReminder();
    },
  }));
}
