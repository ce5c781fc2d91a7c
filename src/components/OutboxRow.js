import { useNavigation } from '@react-navigation/native';
import { useSyncStatus } from '../hooks/useOutbox';
import { formatCount } from '../utils/format';
import { ListRow } from './ui';

export function OutboxRow() {
  const navigation = useNavigation();
  const unsentCount = useSyncStatus().unsentItems.length;
  return (
    <ListRow
      icon="cloud-upload-outline"
      title="Unsent records"
      subtitle={unsentCount > 0 ? formatCount(unsentCount, 'record') : 'Everything is sent'}
      onPress={() => navigation.navigate('Outbox')}
    />
  );
}
