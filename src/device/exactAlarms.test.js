import { requireNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';
import { getExactAlarmPermission, requestExactAlarmPermission } from './exactAlarms';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function setNativeResult(isAllowed) {
  requireNativeModule.mockReturnValue({ canScheduleExactAlarmsAsync: async () => isAllowed });
}

if (Platform.OS === 'android') {
  test.each([true, false])('reports the setting when it is %s', async (isAllowed) => {
    setNativeResult(isAllowed);

    expect((await getExactAlarmPermission()).granted).toBe(isAllowed);
  });

  test('a request opens Alarms & reminders', async () => {
    setNativeResult(false);

    await requestExactAlarmPermission();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });
} else {
  test('is granted without the Android module', async () => {
    expect((await getExactAlarmPermission()).granted).toBe(true);
    expect(requireNativeModule).not.toHaveBeenCalled();
  });
}
