import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { CombinationPlates } from '../../../components/CombinationPlates';
import { Button, Row, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { findLatestInspection } from '../../../domain/shift';
import { formatTime } from '../../../utils/format';
import { VehicleStatusAge } from './VehicleStatusAge';

export function ActiveShiftRow({ overview, assignment }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const { shift, vehicles } = assignment;
  const preTrip = findLatestInspection(overview, { vehicleId: shift.vehicleId, kind: 'pre' });

  return (
    <>
      <Row>
        <Row gap="sm" wrap style={styles.details}>
          <CombinationPlates vehicles={vehicles} />
          <Text variant="meta" color="secondary">
            {preTrip
              ? `Pre-trip signed ${formatTime(preTrip.signedAt, timeZone)}`
              : `Started ${formatTime(shift.startedAt, timeZone)}`}
          </Text>
        </Row>
        <Button label="End shift" variant="text" onPress={() => navigation.navigate('EndShift')} />
      </Row>
      <VehicleStatusAge />
    </>
  );
}

const styles = StyleSheet.create({ details: { flex: 1 } });
