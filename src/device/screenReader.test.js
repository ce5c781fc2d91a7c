import { AccessibilityInfo, Platform } from 'react-native';
import { screenReader } from './screenReader';

test('announces on iOS only, without interrupting', () => {
  screenReader.announce('Saved');

  const expectedCalls = Platform.OS === 'ios' ? [['Saved', { queue: true }]] : [];
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(expectedCalls);
});

test('sends a focus event to the view', () => {
  const view = {};

  screenReader.focus(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});
