import { useEffect } from 'react';
import { useRuntime } from '../context/AuthContext';
import { useIsForeground } from './useIsForeground';
import { usePermissionStatus } from './usePermissions';
import { useStore } from './useStore';

/** Applies a permission or a location setting that the driver changed, in the app or outside it. */
export function useTrackingRefresh() {
  const { tracker } = useRuntime();
  const isForeground = useIsForeground();
  const permissionStatus = usePermissionStatus('backgroundLocation');

  useEffect(() => {
    if (isForeground) tracker.refresh();
  }, [tracker, isForeground, permissionStatus]);
}

export function useIsTrackingUnavailable() {
  return useStore(useRuntime().tracker, (state) => state.isUnavailable);
}
