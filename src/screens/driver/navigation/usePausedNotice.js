import { useEffect } from 'react';
import { useDevice } from '../../../context/DeviceContext';
import { useIsForeground } from '../../../hooks/useIsForeground';

const PAUSED_NOTICE = {
  title: 'Directions are paused',
  body: 'They work only while Haulbook is on screen. Pull over before you open it.',
};

/** Positions stop in the background, and a driver would take the silence to mean no turn. */
export function usePausedNotice(isGuiding) {
  const { notifications } = useDevice();
  const isForeground = useIsForeground();
  const isPaused = isGuiding && !isForeground;

  useEffect(() => {
    if (!isPaused) return undefined;
    notifications.showNavigationNotice(PAUSED_NOTICE).catch(console.warn);
    return () => {
      notifications.dismissNavigationNotice().catch(console.warn);
    };
  }, [isPaused, notifications]);
}
