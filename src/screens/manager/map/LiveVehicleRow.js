import { ListRow, Pill, Plate } from '../../../components/ui';
import { describeVehicle } from '../../../utils/labels';
import { formatPingAge, LIVE_STATUS_BADGES } from './liveLabels';

export function LiveVehicleRow({ liveVehicle, onPress }) {
  const { vehicle, driver, position, pingAgeMs, status } = liveVehicle;
  const { label, tone } = LIVE_STATUS_BADGES[status];
  return (
    <ListRow
      leading={<Plate rego={vehicle.rego} />}
      title={driver?.name ?? describeVehicle(vehicle)}
      subtitle={position ? `Seen ${formatPingAge(pingAgeMs)}` : 'Not tracked yet'}
      trailing={<Pill label={label} tone={tone} />}
      onPress={() => onPress(liveVehicle)}
    />
  );
}
