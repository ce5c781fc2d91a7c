import { useEffect, useSyncExternalStore } from 'react';
import { useUser } from '../context/AccountContext';
import { useRuntime } from '../context/AuthContext';
import { useDevice } from '../context/DeviceContext';
import { listFatigueNotifications } from '../utils/fatigueAlerts';
import { useFatigue } from './useFatigue';
import { useIsForeground } from './useIsForeground';
import { usePermissionStatus } from './usePermissions';

/** Keeps the phone's scheduled notifications in step with the signed-in driver's diary. */
export function useFatigueNotifications() {
  const { id: userId, timeZone } = useUser();
  const { notifications } = useDevice();
  const runtime = useRuntime();
  const { clock } = runtime;
  const fatigue = useFatigue();
  const offsetMs = useSyncExternalStore(clock.subscribe, clock.getOffsetMs);
  const permissionStatus = usePermissionStatus('notifications');
  const isForeground = useIsForeground();

  // Serialised, so that the evaluation of each minute reschedules only when the schedule differs.
  const scheduleJson = fatigue && JSON.stringify(listFatigueNotifications(fatigue, timeZone));

  // A permission or exact-alarm grant applies only to notifications that are scheduled after it.
  useEffect(() => {
    if (!scheduleJson) return;
    const schedule = JSON.parse(scheduleJson)
      .filter(({ fireAt }) => fireAt > clock.now())
      .map((notification) => ({ ...notification, fireAt: notification.fireAt - offsetMs }));
    notifications.replaceSchedule(schedule).catch(console.warn);
  }, [clock, isForeground, notifications, offsetMs, permissionStatus, scheduleJson]);

  useEffect(
    () => () => {
      // Android also unmounts the app when it destroys the activity, and the alerts must outlive that.
      const { user } = runtime.getState();
      const isStillSignedIn = user?.id === userId && user.role === 'driver';
      if (!isStillSignedIn) notifications.replaceSchedule([]).catch(console.warn);
    },
    [notifications, runtime, userId],
  );
}
