import { useNavigation } from '@react-navigation/native';
import { ListRow, Pill, Plate, Text } from '../../../components/ui';
import { isPowered } from '../../../domain/vehicle';
import { useTodayKey } from '../../../hooks/useTodayKey';
import { getExpiryStatus, getServiceStatus } from '../../../utils/compliance';
import { formatKm } from '../../../utils/format';
import { describeVehicle, VEHICLE_TYPE_LABELS } from '../../../utils/labels';
import { getVehicleBadge } from './vehicleBadge';

function listWarnings(vehicle, todayKey) {
  if (vehicle.archivedAt) return [];
  return [
    { subject: 'Service', ...getServiceStatus(vehicle, todayKey) },
    { subject: 'Rego:', ...getExpiryStatus(vehicle.regoExpiry, todayKey) },
  ].filter(({ needsAction }) => needsAction);
}

export function VehicleRow({ vehicle }) {
  const navigation = useNavigation();
  const warnings = listWarnings(vehicle, useTodayKey());
  return (
    <ListRow
      leading={<Plate rego={vehicle.rego} />}
      title={describeVehicle(vehicle)}
      subtitle={
        <>
          {isPowered(vehicle) ? formatKm(vehicle.odometerKm) : VEHICLE_TYPE_LABELS.trailer}
          {warnings.map(({ subject, label, tone }) => (
            <Text key={subject} variant="metaStrong" color={tone}>
              {`\n${subject} ${label.toLowerCase()}`}
            </Text>
          ))}
        </>
      }
      trailing={<Pill {...getVehicleBadge(vehicle)} />}
      onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}
    />
  );
}
