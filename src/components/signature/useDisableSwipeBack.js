import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/** iOS 26 goes back on a rightward swipe from anywhere on the screen, such as a pen stroke. */
export function useDisableSwipeBack() {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    navigation?.setOptions({ gestureEnabled: false });
  }, [navigation]);
}
