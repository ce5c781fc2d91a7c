import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';
import { permissions } from './permissions';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  getPresentedNotificationsAsync: jest.fn(async () => []),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: false })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const WARNING = { id: 'warn', title: 'Rest due', body: 'By 1 pm', fireAt: 1_800_000_000_000 };

beforeEach(() => jest.clearAllMocks());

test('schedules a time-sensitive notification with sound', async () => {
  await createNotifications().replaceSchedule([WARNING]);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'warn',
    content: {
      title: 'Rest due',
      body: 'By 1 pm',
      sound: true,
      interruptionLevel: 'timeSensitive',
    },
    trigger: { type: 'date', date: WARNING.fireAt, channelId: 'fatigue-alerts' },
  });
});

test('cancels only the notifications that the new schedule lacks', async () => {
  const scheduled = [{ identifier: 'warn' }, { identifier: 'critical' }];
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce(scheduled);

  await createNotifications().replaceSchedule([WARNING]);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['critical']]);
});

test('an empty schedule dismisses delivered alerts, but not the navigation notice', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([
    { request: { identifier: 'warn' } },
    { request: { identifier: 'navigation-notice' } },
  ]);

  await createNotifications().replaceSchedule([]);

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['warn']]);
});

test('shows the navigation notice at once', async () => {
  await createNotifications().showNavigationNotice({ title: 'Paused', body: 'Open Haulbook' });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { title: 'Paused', sound: true },
    trigger: { channelId: 'navigation' },
  });
});

test('dismisses the navigation notice that it showed', async () => {
  const notifications = createNotifications();
  notifications.showNavigationNotice({ title: 'Paused', body: 'Open Haulbook' });

  await notifications.dismissNavigationNotice();

  const [{ identifier }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(identifier);
});

test('a failed update does not stop the next', async () => {
  const notifications = createNotifications();
  Notifications.getAllScheduledNotificationsAsync.mockRejectedValueOnce(new Error('Unavailable'));
  await expect(notifications.replaceSchedule([])).rejects.toThrow('Unavailable');

  await notifications.replaceSchedule([WARNING]);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('plays the sound while the app is open', async () => {
  createNotifications();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldPlaySound: true });
});

test('a refused prompt blocks the permission', async () => {
  expect(await permissions.request('notifications')).toBe('blocked');
});

test('a channel that is turned off blocks the permission on Android only', async () => {
  const channel = { importance: Notifications.AndroidImportance.NONE };
  Notifications.setNotificationChannelAsync.mockResolvedValue(channel);

  const status = await permissions.getStatus('notifications');

  expect(status).toBe(Platform.OS === 'android' ? 'blocked' : 'granted');
});
