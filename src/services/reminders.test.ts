import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  setNotificationChannelAsync: jest.fn(),
}));

const ENABLED_CHANNEL = { importance: Notifications.AndroidImportance.DEFAULT };
const BLOCKED_CHANNEL = { importance: Notifications.AndroidImportance.NONE };

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

it('schedules a date trigger on the channel that it creates', async () => {
  const date = new Date('2027-01-11T09:00:00Z');

  await deviceReminders.schedule(date);

  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({ type: 'date', date, channelId });
});

it('reuses one identifier, so that a reminder replaces the previous one', async () => {
  const firstId = await deviceReminders.schedule(new Date('2027-01-11'));
  const secondId = await deviceReminders.schedule(new Date('2027-01-12'));

  expect([firstId, secondId]).toEqual(['inactivity-reminder', 'inactivity-reminder']);
});

it('cancels a reminder by id', async () => {
  await deviceReminders.cancel('inactivity-reminder');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    'inactivity-reminder'
  );
});

it('creates the channel before it requests permission', async () => {
  await deviceReminders.requestPermission();

  const [channelCallOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [requestCallOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallOrder).toBeLessThan(requestCallOrder);
});

it.each([
  ['undetermined', 'before the first prompt', 'denied', true, null],
  ['denied', 'after one refusal', 'denied', true, ENABLED_CHANNEL],
  ['denied', 'when Android 12 has notifications off', 'denied', false, null],
  ['denied', 'when only the channel is blocked', 'granted', true, BLOCKED_CHANNEL],
  ['granted', 'by default on Android 12', 'granted', true, null],
  ['granted', 'after consent', 'granted', true, ENABLED_CHANNEL],
])('reports Android permission %s %s', async (expected, _case, status, canAskAgain, channel) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  Notifications.getNotificationChannelAsync.mockResolvedValue(channel);

  expect(await deviceReminders.permission()).toBe(expected);
});

it.each(['undetermined', 'denied', 'granted'])('reports iOS permission %s', async (status) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Notifications.getPermissionsAsync.mockResolvedValue({ status });

  expect(await deviceReminders.permission()).toBe(status);
});
