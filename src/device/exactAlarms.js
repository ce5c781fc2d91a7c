import { requireNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';

const SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

/** Android 14 and later deny exact alarms until the user allows them. Inexact ones can be late. */
export async function getExactAlarmPermission() {
  const granted =
    Platform.OS !== 'android' ||
    (await requireNativeModule('ExactAlarms').canScheduleExactAlarmsAsync());
  return { granted, canAskAgain: false };
}

/** There is no prompt: this opens the setting, and resolves before the user has answered. */
export async function requestExactAlarmPermission() {
  await Linking.sendIntent(SETTINGS_ACTION);
  return getExactAlarmPermission();
}
