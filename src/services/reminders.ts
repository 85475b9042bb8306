import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderService {
  /** Schedules one local notification, and returns its id. */
  schedule(at: Date): Promise<string>;
  cancel(id: string): Promise<void>;
  permission(): Promise<ReminderPermission>;
  /** Shows the system prompt, and resolves once it is answered. */
  requestPermission(): Promise<void>;
}

const CHANNEL_ID = 'reminders';
/** Scheduling replaces a notification with the same identifier, so two can never be pending. */
const NOTIFICATION_ID = 'inactivity-reminder';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function getPermission(): Promise<ReminderPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (Platform.OS !== 'android') return status;

  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  // Android 13 reports "denied" before the first prompt too. The channel is created with it.
  if (!channel) return status === 'denied' && canAskAgain ? 'undetermined' : status;
  // The system settings can block the channel while the app keeps its permission.
  return channel.importance === Notifications.AndroidImportance.NONE ? 'denied' : status;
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

  permission: getPermission,

  async requestPermission() {
    // Android 13 shows the permission prompt only after a channel exists.
    await createAndroidChannel();
    await Notifications.requestPermissionsAsync({ android: {}, ios: { allowAlert: true } });
  },
};
