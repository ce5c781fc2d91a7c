import { ListRow, Pill } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import {
  PERMISSION_DETAILS,
  usePermissionStatus,
  useRequestPermission,
} from '../../../hooks/usePermissions';

const STATUS_BADGES = {
  granted: { label: 'On', tone: 'success', icon: 'check' },
  askable: { label: 'Turn on', tone: 'primary' },
  approximate: { label: 'Not precise', tone: 'warning', icon: 'cog-outline' },
  blocked: { label: 'Off', tone: 'warning', icon: 'cog-outline' },
};

export function PermissionRow({ name }) {
  const { permissions } = useDevice();
  const status = usePermissionStatus(name);
  const requestPermission = useRequestPermission();
  const { icon, label, purpose } = PERMISSION_DETAILS[name];

  return (
    <ListRow
      icon={icon}
      title={label}
      subtitle={purpose}
      trailing={status ? <Pill {...STATUS_BADGES[status]} /> : null}
      onPress={() => (status === 'granted' ? permissions.openSettings() : requestPermission(name))}
    />
  );
}
