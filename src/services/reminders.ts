import * as Notifications from 'expo-notifications';

export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderService {
  /** Schedules one local notification, and returns its id. */
  schedule(at: Date): Promise<string>;
  cancel(id: string): Promise<void>;
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
}

const CHANNEL_ID = 'reminders';
/** Scheduling replaces a notification with the same identifier, so two can never be pending. */
const NOTIFICATION_ID = 'inactivity-reminder';

async function createAndroidChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const deviceReminders: ReminderService = {
  async schedule(at) {
    await createAndroidChannel();
    return Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { title: 'A talk coming up?', body: 'Type one topic and get a finished deck.' },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  permission: async () => (await Notifications.getPermissionsAsync()).status,

  async requestPermission() {
    // Android 13 shows the permission prompt only after a channel exists.
    await createAndroidChannel();
    return (await Notifications.requestPermissionsAsync()).status;
  },
};
