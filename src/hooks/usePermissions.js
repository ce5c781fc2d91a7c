import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useConfirm } from '../components/ui';
import { useDevice } from '../context/DeviceContext';

export const PERMISSION_DETAILS = {
  camera: {
    label: 'Camera',
    icon: 'camera-outline',
    purpose: 'Photos of defects and deliveries',
    explainerTitle: 'Use the camera?',
    blockedTitle: 'Camera is turned off',
    explainer: 'A photo shows the office exactly what you found. It stays with the record.',
  },
  location: {
    label: 'Location',
    icon: 'map-marker-outline',
    purpose: 'Where each record was signed',
    explainerTitle: 'Add your location?',
    blockedTitle: 'Location is turned off',
    explainer: 'Haulbook notes where you sign each record. Everything still works without it.',
  },
  backgroundLocation: {
    label: 'Shift tracking',
    icon: 'truck-fast-outline',
    purpose: 'The truck’s position, only while on shift',
    explainerTitle: 'Share your location on shift?',
    blockedTitle: 'Background location is off',
    explainer:
      'Haulbook sends your location to your office every minute of a shift, even when the app is closed. It stops when your shift ends. It needs location set to Always, or Allow all the time.',
  },
  notifications: {
    label: 'Notifications',
    icon: 'bell-outline',
    purpose: 'Rest alerts while the phone is locked',
    explainerTitle: 'Sound rest alerts?',
    blockedTitle: 'Notifications are turned off',
    explainer:
      'Your phone sounds 30 minutes before a rest is due and again when it is due, even when locked or out of signal.',
  },
};

/** Returns 'granted', 'askable', 'blocked', or undefined until known. Rechecks on foregrounding. */
export function usePermissionStatus(name) {
  const { permissions } = useDevice();
  return useQuery({
    queryKey: ['permissions', name],
    queryFn: () => permissions.getStatus(name),
    staleTime: 0,
  }).data;
}

/**
 * Returns a function that explains a permission, then shows the phone's prompt or its settings,
 * and resolves to whether the permission is granted.
 */
export function useRequestPermission() {
  const { permissions } = useDevice();
  const queryClient = useQueryClient();
  const confirm = useConfirm();

  return async (name) => {
    const status = await permissions.getStatus(name);
    if (status === 'granted') return true;

    const { icon, blockedTitle, explainer, explainerTitle } = PERMISSION_DETAILS[name];
    const isBlocked = status === 'blocked';
    const isAccepted = await confirm({
      icon,
      title: isBlocked ? blockedTitle : explainerTitle,
      message: isBlocked ? `${explainer} You can turn it on in your phone’s settings.` : explainer,
      confirmLabel: isBlocked ? 'Open settings' : 'Continue',
      cancelLabel: 'Not now',
    });
    if (!isAccepted) return false;
    if (isBlocked) {
      await permissions.openSettings();
      return false;
    }

    const newStatus = await permissions.request(name);
    queryClient.setQueryData(['permissions', name], newStatus);
    // One prompt can grant another permission too: background location includes location.
    queryClient.invalidateQueries({ queryKey: ['permissions'] });
    return newStatus === 'granted';
  };
}
