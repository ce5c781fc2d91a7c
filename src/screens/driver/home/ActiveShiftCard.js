import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { CombinationPlates } from '../../../components/CombinationPlates';
import { Banner, Button, Card, Row, Stack, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { findLatestInspection, isDailyPreTripDue } from '../../../domain/shift';
import { useClockSelector } from '../../../hooks/useClock';
import { formatRelativeTime, formatTime, joinDetails } from '../../../utils/format';
import { useOpenInspection } from '../inspection/useOpenInspection';
import { VehicleStatusAge } from './VehicleStatusAge';

export function ActiveShiftCard({ overview, assignment }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const openInspection = useOpenInspection({ overview, assignment });
  const { shift, vehicles } = assignment;
  const preTrip = findLatestInspection(overview, { vehicleId: shift.vehicleId, kind: 'pre' });
  const { isPreTripDue, startTime } = useClockSelector((now) => ({
    isPreTripDue: isDailyPreTripDue({ overview, shift, now, timeZone }),
    startTime: formatRelativeTime(shift.startedAt, now, timeZone),
  }));

  return (
    <>
      {isPreTripDue ? (
        <Banner
          tone="warning"
          icon="clipboard-check-outline"
          message="A new work day needs a new pre-trip."
          action={{ label: 'Start pre-trip', onPress: () => openInspection('pre') }}
        />
      ) : null}
      <Card>
        <Stack>
          <CombinationPlates vehicles={vehicles} />
          <Text variant="meta" color="secondary">
            {joinDetails(
              `Shift started: ${startTime}`,
              preTrip && `Pre-trip signed ${formatTime(preTrip.signedAt, timeZone)}`,
            )}
          </Text>
          <Row gap="sm">
            <Button
              label="Swap vehicle"
              variant="secondary"
              size="small"
              style={styles.action}
              onPress={() => navigation.navigate('ChooseVehicles', { kind: 'pre' })}
            />
            <Button
              label="End shift"
              variant="secondary"
              size="small"
              style={styles.action}
              onPress={() => navigation.navigate('EndShift')}
            />
          </Row>
          <VehicleStatusAge />
        </Stack>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
