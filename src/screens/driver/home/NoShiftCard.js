import { useNavigation } from '@react-navigation/native';
import { Button, Card, ListCard, Section, Stack, Text } from '../../../components/ui';
import { VehicleDrawing } from '../../../components/vehicle';
import { useUser } from '../../../context/AccountContext';
import { formatTime } from '../../../utils/format';
import { PlannedShiftRow } from '../shift/PlannedShiftRow';
import { usePassGate } from '../shift/usePassGate';

export function NoShiftCard({ overview, assignment }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const passGate = usePassGate({ overview, assignment });
  const { lastClosedShift, upcomingShifts } = assignment;

  return (
    <>
      <Card tone="tint">
        <Stack>
          <VehicleDrawing types={['rigid']} />
          <Stack gap="xs">
            <Text variant="title">
              {lastClosedShift ? 'Shift finished' : 'No shift rostered today'}
            </Text>
            <Text color="secondary">
              {lastClosedShift
                ? `It ended at ${formatTime(lastClosedShift.closedAt, timeZone)}. Rest well.`
                : 'Called in anyway? Choose a vehicle and sign its pre-trip.'}
            </Text>
          </Stack>
          {lastClosedShift ? null : (
            <Button
              label="Choose a vehicle"
              icon="truck-outline"
              onPress={() => navigation.navigate('ChooseVehicles', { kind: 'pre' })}
            />
          )}
          <Button
            label="Start shift"
            icon="lock-outline"
            variant="muted"
            size="small"
            onPress={passGate}
          />
        </Stack>
      </Card>
      {upcomingShifts.length > 0 ? (
        <Section title="Next shift" isCompact>
          <ListCard>
            <PlannedShiftRow overview={overview} shift={upcomingShifts[0]} />
          </ListCard>
        </Section>
      ) : null}
    </>
  );
}
