import { Banner, useConfirm } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { usePermissionStatus, useRequestPermission } from '../../../hooks/usePermissions';

function ExactAlarmNotice() {
  const { permissions } = useDevice();
  const confirm = useConfirm();
  const runWithErrorDialog = useRunWithErrorDialog();
  const status = usePermissionStatus('exactAlarms');
  if (status !== 'blocked') return null;

  async function openSettings() {
    const isAccepted = await confirm({
      icon: 'alarm',
      title: 'Get rest alerts on time',
      message: 'Under Alarms & reminders, choose Haulbook and turn on Allow setting alarms.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (!isAccepted) return;
    await runWithErrorDialog('Settings did not open', () => permissions.request('exactAlarms'));
  }

  return (
    <Banner
      tone="warning"
      icon="alarm"
      message="Rest alerts can be late until you allow alarms."
      action={{ label: 'Allow', onPress: openSettings }}
    />
  );
}

/** Says when a locked phone would miss or delay a rest alert. */
export function NotificationNotice() {
  const status = usePermissionStatus('notifications');
  const requestPermission = useRequestPermission();
  if (status === undefined) return null;
  if (status === 'granted') return <ExactAlarmNotice />;
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message="Rest alerts will not sound on this phone."
      action={{ label: 'Turn on', onPress: () => requestPermission('notifications') }}
    />
  );
}
