import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { Portal } from './Portal';
import { SheetPanel } from './SheetPanel';

// useIsFocused throws outside a navigator, where a Sheet may also be rendered.
function useIsScreenFocused() {
  const navigation = useContext(NavigationContext);
  const subscribeToFocus = useCallback(
    (onChange) => {
      const unsubscribers = ['focus', 'blur'].map((name) =>
        navigation?.addListener(name, onChange),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}

/** onClose is a request: the sheet returns if isOpen stays true, so onClose may ask first. */
export function Sheet({ isOpen, ...panelProps }) {
  const isScreenFocused = useIsScreenFocused();
  if (!isOpen || !isScreenFocused) return null;
  return (
    <Portal>
      <SheetPanel {...panelProps} />
    </Portal>
  );
}
