import * as Haptics from 'expo-haptics';
import Toast from 'react-native-simple-toast';
import { screenReader } from './screenReader';

// Feedback is optional: a phone with no vibrator rejects these calls, and the action still runs.
function ignoreFailure(promise) {
  promise.catch(() => {});
}

export const haptics = {
  tap: () => ignoreFailure(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: () => ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: () => ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};

export const toast = {
  show(message) {
    Toast.show(message, Toast.LONG);
    screenReader.announce(message);
  },
};
