import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'fatigue-alerts';
const NAVIGATION_CHANNEL_ID = 'navigation';
const NAVIGATION_NOTICE_ID = 'navigation-notice';

/** Resolves to the channel as the user has configured it, or to null on iOS. */
async function ensureChannel() {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Rest alerts',
    description: 'Sounds before a rest is due, and when it is due.',
    importance: Notifications.AndroidImportance.MAX,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    vibrationPattern: [0, 600, 300, 600],
    // The alarm stream is audible when the ringer is silenced.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  });
}

export async function getNotificationPermission() {
  const channel = await ensureChannel();
  const isChannelOff = channel?.importance === Notifications.AndroidImportance.NONE;
  const permission = await Notifications.getPermissionsAsync();
  return permission.granted && isChannelOff ? { granted: false, canAskAgain: false } : permission;
}

export async function requestNotificationPermission() {
  // Android 13 shows no prompt until a channel exists.
  await ensureChannel();
  return Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

function scheduleNotification({ id, title, body, fireAt }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
}

async function dismissDeliveredAlerts() {
  const delivered = await Notifications.getPresentedNotificationsAsync();
  const alertIds = delivered
    .map(({ request }) => request.identifier)
    .filter((identifier) => identifier !== NAVIGATION_NOTICE_ID);
  await Promise.all(alertIds.map((id) => Notifications.dismissNotificationAsync(id)));
}

// A reused identifier replaces its notification, so a suspension part-way never leaves none.
async function applySchedule(notifications) {
  await ensureChannel();
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  const obsoleteIds = scheduled
    .map(({ identifier }) => identifier)
    .filter((identifier) => !notifications.some(({ id }) => id === identifier));
  await Promise.all([
    ...notifications.map(scheduleNotification),
    ...obsoleteIds.map((id) => Notifications.cancelScheduledNotificationAsync(id)),
  ]);
  if (notifications.length === 0) await dismissDeliveredAlerts();
}

async function presentNavigationNotice({ title, body }) {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(NAVIGATION_CHANNEL_ID, {
      name: 'Navigation',
      description: 'Sounds when directions pause.',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.scheduleNotificationAsync({
    identifier: NAVIGATION_NOTICE_ID,
    content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
    trigger: { channelId: NAVIGATION_CHANNEL_ID },
  });
}

/** Creates the adapter for local notifications. Nothing registers for push. */
export function createNotifications() {
  // The open app shows its own alert, so the system adds only the sound.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldPlaySound: true,
      shouldShowBanner: false,
      shouldShowList: true,
      shouldSetBadge: false,
    }),
  });
  let lastUpdate = Promise.resolve();

  function enqueueUpdate(update) {
    lastUpdate = lastUpdate.then(update, update);
    return lastUpdate;
  }

  return {
    /**
     * Replaces every scheduled notification. An empty list also dismisses the delivered ones.
     *
     * @param {{id: string, title: string, body: string, fireAt: number}[]} notifications
     *   fireAt is in epoch milliseconds by the phone's own clock.
     */
    replaceSchedule: (notifications) => enqueueUpdate(() => applySchedule(notifications)),

    /** @param {{title: string, body: string}} notice */
    showNavigationNotice: (notice) => enqueueUpdate(() => presentNavigationNotice(notice)),

    dismissNavigationNotice: () =>
      enqueueUpdate(() => Notifications.dismissNotificationAsync(NAVIGATION_NOTICE_ID)),
  };
}
