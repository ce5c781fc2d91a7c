import { Banner, useConfirm } from '../../../components/ui';
import { useRuntime } from '../../../context/AuthContext';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { usePermissionStatus, useRequestPermission } from '../../../hooks/usePermissions';
import { useIsTrackingUnavailable } from '../../../hooks/useTracking';

/** Says when an active shift sends no position, and leads to the cause. */
export function TrackingNotice() {
  const { tracker } = useRuntime();
  const isUnavailable = useIsTrackingUnavailable();
  const permissionStatus = usePermissionStatus('backgroundLocation');
  const requestPermission = useRequestPermission();
  const confirm = useConfirm();
  const runWithErrorDialog = useRunWithErrorDialog();
  if (!isUnavailable) return null;

  async function restoreTracking() {
    if (permissionStatus !== 'granted') return requestPermission('backgroundLocation');
    const isAccepted = await confirm({
      icon: 'crosshairs-off',
      title: 'Turn on your phone’s location',
      message: 'Haulbook cannot get a position. Turn on Location in your phone’s settings.',
      confirmLabel: 'Try again',
      cancelLabel: 'Not now',
    });
    if (isAccepted) await tracker.refresh();
  }

  return (
    <Banner
      tone="warning"
      icon="map-marker-off-outline"
      message="Tracking off – manager will see stale position"
      action={{
        label: 'Fix it',
        onPress: () => runWithErrorDialog('Tracking is still off', restoreTracking),
      }}
    />
  );
}
