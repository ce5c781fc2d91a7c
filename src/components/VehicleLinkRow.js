import { useNavigation } from '@react-navigation/native';
import { describeVehicle, VEHICLE_STATUS_BADGES } from '../utils/labels';
import { ListRow, Plate } from './ui';

/** For managers: opens the vehicle's record. The subtitle defaults to its present status. */
export function VehicleLinkRow({
  vehicle,
  subtitle = VEHICLE_STATUS_BADGES[vehicle.status].label,
}) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Plate rego={vehicle.rego} />}
      title={describeVehicle(vehicle)}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}
    />
  );
}
