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
      subtitle={unsentCount > 0 ? formatCount(unsentCount, 'record') : 'The office has everything'}
      onPress={() => navigation.navigate('Outbox')}
    />
  );
}
