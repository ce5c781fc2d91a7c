import { Icon, Row, Text } from '../../../components/ui';
import { useClock, useNow } from '../../../hooks/useClock';
import { useConnection } from '../../../hooks/useConnection';
import { useDriverOverview } from '../../../hooks/useDriverOverview';
import { formatAge } from '../../../utils/format';

/** Says how old the vehicle's status is, whenever the phone cannot refresh it. */
export function VehicleStatusAge() {
  const { isOnline } = useConnection();
  const { dataUpdatedAt, error } = useDriverOverview();
  // dataUpdatedAt is by the phone's own clock.
  const phoneNow = useNow() - useClock().getOffsetMs();
  if (isOnline && !error) return null;
  return (
    <Row gap="sm" justify="center">
      <Icon name="cloud-off-outline" size={16} color="secondary" />
      <Text variant="meta" color="secondary">
        Vehicle status last checked {formatAge(phoneNow - dataUpdatedAt)}
      </Text>
    </Row>
  );
}
