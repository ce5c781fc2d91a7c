import * as Haptics from 'expo-haptics';
import Toast from 'react-native-simple-toast';
import { haptics, toast } from './feedback';
import { screenReader } from './screenReader';

jest.mock('./screenReader');
jest.mock('expo-haptics');
jest.mock('react-native-simple-toast', () => ({ LONG: 3.5, show: jest.fn() }));

test.each([
  ['tap', Haptics.impactAsync, 'light'],
  ['success', Haptics.notificationAsync, 'success'],
  ['warning', Haptics.notificationAsync, 'warning'],
])('%s plays its pattern', (methodName, hapticsFunction, expectedPattern) => {
  hapticsFunction.mockResolvedValue();

  haptics[methodName]();

  expect(hapticsFunction).toHaveBeenLastCalledWith(expectedPattern);
});

test('handles the rejection from a phone with no vibrator', () => {
  const rejection = Promise.reject(new Error('Unavailable'));
  jest.spyOn(rejection, 'catch');
  Haptics.impactAsync.mockReturnValue(rejection);

  haptics.tap();

  expect(rejection.catch).toHaveBeenCalled();
});

test('shows a toast for the long duration', () => {
  toast.show('Saved');

  expect(Toast.show).toHaveBeenCalledWith('Saved', Toast.LONG);
});

test('announces a toast to the screen reader', () => {
  toast.show('Sent');

  expect(screenReader.announce).toHaveBeenLastCalledWith('Sent');
});
