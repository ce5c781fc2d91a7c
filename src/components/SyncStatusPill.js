import { useNavigation } from '@react-navigation/native';
import { useConnection } from '../hooks/useConnection';
import { useSyncStatus } from '../hooks/useOutbox';
import { Pill } from './ui';

function getBadge({ unsentCount, failedCount, isOnline }) {
  if (failedCount > 0) {
    return { label: `${failedCount} not accepted`, tone: 'danger', icon: 'cloud-alert-outline' };
  }
  if (unsentCount > 0) {
    return isOnline
      ? { label: `${unsentCount} to send`, tone: 'primary', icon: 'cloud-upload-outline' }
      : { label: `${unsentCount} to send`, tone: 'warning', icon: 'cloud-off-outline' };
  }
  return isOnline
    ? { label: 'All sent', tone: 'success', icon: 'cloud-check-outline' }
    : { label: 'No signal', tone: 'neutral', icon: 'cloud-off-outline' };
}

export function SyncStatusPill() {
  const navigation = useNavigation();
  const { isOnline } = useConnection();
  const { unsentItems, failedCount } = useSyncStatus();
  const badge = getBadge({ unsentCount: unsentItems.length, failedCount, isOnline });
  return <Pill {...badge} onPress={() => navigation.navigate('Outbox')} />;
}
