import { useNavigation } from '@react-navigation/native';
import { CallOfficeButton } from '../../../components/CallOfficeButton';
import { CombinationPlates } from '../../../components/CombinationPlates';
import { Button, Card, Stack, Text } from '../../../components/ui';
import { VehicleDrawing } from '../../../components/vehicle';
import { useUser } from '../../../context/AccountContext';
import { useShiftActions } from '../../../hooks/useShiftActions';
import { formatList, formatTime } from '../../../utils/format';
import { useOpenInspection } from '../inspection/useOpenInspection';
import { usePassGate } from '../shift/usePassGate';
import { VehicleStatusAge } from './VehicleStatusAge';

function describeGate({ gate, isSwap, timeZone }) {
  if (gate.status === 'out_of_service') {
    const regos = gate.blockedVehicles.map((vehicle) => vehicle.rego);
    return {
      title: `${formatList(regos)} ${regos.length > 1 ? 'are' : 'is'} out of service`,
      message: 'Wait for a manager to sign off the repair, or take another vehicle.',
    };
  }
  if (gate.status === 'pre_trip_missing') {
    const message = isSwap ? 'Sign it, then finish the swap.' : 'Sign it, then start your shift.';
    return { title: 'Pre-trip comes first', message };
  }
  const [preTrip] = gate.preTrips;
  return {
    title: 'Ready to go',
    message: preTrip && `Pre-trip signed at ${formatTime(preTrip.signedAt, timeZone)}.`,
  };
}

/** Leads the driver through the pre-trip gate, before a shift or during a vehicle swap. */
export function PreTripGateCard({ overview, assignment, gate, hasDraft }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const { cancelSwap } = useShiftActions();
  const openInspection = useOpenInspection({ overview, assignment });
  const passGate = usePassGate({ overview, assignment });
  const { shift, swap } = assignment;
  const vehicles = swap?.vehicles ?? assignment.vehicles;
  const isReady = gate.status === 'ready';
  const isOutOfService = gate.status === 'out_of_service';
  const { title, message } = describeGate({ gate, isSwap: Boolean(swap), timeZone });
  const chooseVehicles = () => navigation.navigate('ChooseVehicles', { kind: 'pre' });

  return (
    <Card tone="tint">
      <Stack>
        <CombinationPlates vehicles={vehicles} />
        <VehicleDrawing types={vehicles.map((vehicle) => vehicle.type)} />
        <Stack gap="xs">
          <Text variant="title" color={isOutOfService ? 'danger' : 'text'}>
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
        </Stack>
        {gate.status === 'pre_trip_missing' ? (
          <Button
            label={hasDraft ? 'Resume pre-trip' : 'Start pre-trip'}
            icon="clipboard-check-outline"
            onPress={() => openInspection('pre')}
          />
        ) : null}
        {isOutOfService ? <CallOfficeButton /> : null}
        {isOutOfService ? (
          <Button
            label="Choose another vehicle"
            variant="secondary"
            size="small"
            onPress={chooseVehicles}
          />
        ) : null}
        <Button
          label={swap ? 'Finish swap' : 'Start shift'}
          icon={isReady ? 'play-outline' : 'lock-outline'}
          variant={isReady ? 'primary' : 'muted'}
          size={isReady ? 'large' : 'small'}
          onPress={passGate}
        />
        {swap ? <Button label="Cancel swap" variant="text" onPress={cancelSwap} /> : null}
        {!shift && !isOutOfService ? (
          <Button label="Choose another vehicle" variant="text" onPress={chooseVehicles} />
        ) : null}
        <VehicleStatusAge />
      </Stack>
    </Card>
  );
}
