import { useQuery, useQueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';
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

export const APPROXIMATE_LOCATION_NOTICE = {
  title: 'Precise location is off',
  message:
    'Your phone gives Haulbook only a rough position, which can be kilometres out. In Haulbook’s location settings, turn on precise location.',
};

/** Returns the adapter's PermissionStatus, or undefined until known. Rechecks on foregrounding. */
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

  async function explainPrompt(name) {
    const { icon, explainer, explainerTitle } = PERMISSION_DETAILS[name];
    // App Review refuses an explainer that can be left without seeing the prompt. Google Play
    // requires one that can be declined.
    const canDecline = Platform.OS !== 'ios';
    const isAccepted = await confirm({
      icon,
      title: explainerTitle,
      message: explainer,
      confirmLabel: 'Continue',
      cancelLabel: canDecline ? 'Not now' : null,
    });
    return isAccepted || !canDecline;
  }

  async function offerSettings(name, status) {
    const { icon, blockedTitle, explainer } = PERMISSION_DETAILS[name];
    const blockedNotice = {
      title: blockedTitle,
      message: `${explainer} You can turn it on in your phone’s settings.`,
    };
    const isAccepted = await confirm({
      icon,
      ...(status === 'approximate' ? APPROXIMATE_LOCATION_NOTICE : blockedNotice),
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isAccepted) await permissions.openSettings();
  }

  return async (name) => {
    const status = await permissions.getStatus(name);
    if (status === 'granted') return true;
    if (status !== 'askable') {
      await offerSettings(name, status);
      return false;
    }
    if (!(await explainPrompt(name))) return false;

    const newStatus = await permissions.request(name);
    queryClient.setQueryData(['permissions', name], newStatus);
    // One prompt can grant another permission too: background location includes location.
    queryClient.invalidateQueries({ queryKey: ['permissions'] });
    return newStatus === 'granted';
  };
}
