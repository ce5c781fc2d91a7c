import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { useOverlay } from './OverlayProvider';

/** Renders children in OverlayProvider, with the navigation and route of the calling screen. */
export function Portal({ children }) {
  const id = useId();
  const { setPortal } = useOverlay();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useLayoutEffect(() => {
    setPortal(
      id,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>,
    );
  }, [children, id, navigation, route, setPortal]);

  useLayoutEffect(() => () => setPortal(id, null), [id, setPortal]);

  return null;
}
