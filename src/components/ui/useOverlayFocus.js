import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

/** Routes Android's back button to onBack, and closes the keyboard of the covered screen. */
export function useOverlayFocus(onBack) {
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    if (Platform.OS !== 'android') return undefined;
    // The newest listener runs first, so subscribing only once keeps the top overlay in charge.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
