import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { CombinationPlates } from '../../../components/CombinationPlates';
import { Button, Card, Row, Stack, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { findLatestInspection } from '../../../domain/shift';
import { useNow } from '../../../hooks/useClock';
import { formatRecentTime } from '../../../utils/format';
import { VehicleStatusAge } from './VehicleStatusAge';

export function ActiveShiftCard({ overview, assignment }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const now = useNow();
  const { shift, vehicles } = assignment;
  const preTrip = findLatestInspection(overview, { vehicleId: shift.vehicleId, kind: 'pre' });
  const buttonProps = { variant: 'secondary', size: 'small', style: styles.action };

  return (
    <Card>
      <Stack>
        <Row gap="sm" justify="space-between" wrap>
          <CombinationPlates vehicles={vehicles} />
          <Text variant="meta" color="secondary">
            {preTrip
              ? `Pre-trip signed ${formatRecentTime(preTrip.signedAt, now, timeZone)}`
              : `Started ${formatRecentTime(shift.startedAt, now, timeZone)}`}
          </Text>
        </Row>
        <Row gap="sm" wrap>
          <Button
            {...buttonProps}
            label="Swap vehicle"
            onPress={() => navigation.navigate('ChooseVehicles', { kind: 'pre' })}
          />
          <Button
            {...buttonProps}
            label="End shift"
            onPress={() => navigation.navigate('EndShift')}
          />
        </Row>
        <VehicleStatusAge />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
