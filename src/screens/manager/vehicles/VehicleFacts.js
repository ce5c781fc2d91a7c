import { useNavigation } from '@react-navigation/native';
import { Avatar, ListCard, ListRow, Pill } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useClock';
import { useTodayKey } from '../../../hooks/useTodayKey';
import { formatServiceLimits, getExpiryStatus, getServiceStatus } from '../../../utils/compliance';
import {
  formatDate,
  formatRecentTime,
  formatRelativeTime,
  joinDetails,
} from '../../../utils/format';
import { ALERT_KINDS } from '../../../utils/labels';

/** Who has the vehicle, and when its service and rego fall due. */
export function VehicleFacts({ overview: { vehicle, activeShifts, plannedShifts } }) {
  const navigation = useNavigation();
  const { role, timeZone } = useUser();
  const now = useNow();
  const todayKey = useTodayKey();
  const serviceStatus = getServiceStatus(vehicle, todayKey);
  const regoStatus = getExpiryStatus(vehicle.regoExpiry, todayKey);
  const [nextShift] = plannedShifts;
  const openForm =
    role === 'admin'
      ? () => navigation.navigate('VehicleForm', { vehicleId: vehicle.id })
      : undefined;

  return (
    <ListCard>
      {activeShifts.map(({ id, driver, startedAt }) => (
        <ListRow
          key={id}
          leading={<Avatar name={driver.name} />}
          title={`With ${driver.name}`}
          subtitle={`On shift since ${formatRecentTime(startedAt, now, timeZone)}`}
          onPress={() => navigation.push('Driver', { driverId: driver.id })}
        />
      ))}
      {activeShifts.length === 0 ? (
        <ListRow
          icon="steering"
          title="Not with a driver"
          subtitle={
            nextShift
              ? `Next: ${nextShift.driver.name}, ${formatRelativeTime(nextShift.plannedStart, now, timeZone)}`
              : 'No planned shifts'
          }
          onPress={nextShift && (() => navigation.push('Shift', { shiftId: nextShift.id }))}
        />
      ) : null}
      <ListRow
        icon={ALERT_KINDS.service.icon}
        title="Next service"
        subtitle={formatServiceLimits(vehicle.nextServiceKm, vehicle.nextServiceDate)}
        trailing={<Pill {...serviceStatus} />}
        onPress={openForm}
      />
      <ListRow
        icon={ALERT_KINDS.rego.icon}
        title="Rego expiry"
        subtitle={joinDetails(
          vehicle.regoExpiry && formatDate(vehicle.regoExpiry),
          vehicle.regoState,
        )}
        trailing={<Pill {...regoStatus} />}
        onPress={openForm}
      />
    </ListCard>
  );
}
