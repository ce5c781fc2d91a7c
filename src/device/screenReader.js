import { AccessibilityInfo, Platform } from 'react-native';

export const screenReader = {
  /** Reads text out on iOS, which has no live regions. Android reads aria-live views and toasts. */
  announce(text) {
    if (Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  },

  /** Moves the screen reader to a mounted view. */
  focus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
