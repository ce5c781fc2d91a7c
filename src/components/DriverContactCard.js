import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCall } from '../hooks/useCall';
import { Avatar, Button, Card, ListRow, Row, Touchable } from './ui';

/** For managers: opens the driver's record, with a Call button when there is a number. */
export function DriverContactCard({ driver }) {
  const navigation = useNavigation();
  const call = useCall();
  return (
    <Card>
      <Row gap="sm">
        <Touchable
          onPress={() => navigation.navigate('Driver', { driverId: driver.id })}
          style={styles.driver}
        >
          <ListRow
            isPadded={false}
            leading={<Avatar name={driver.name} size={48} />}
            title={driver.name}
            subtitle={driver.phone ?? 'No phone number'}
          />
        </Touchable>
        {driver.phone ? (
          <Button
            label="Call"
            aria-label={`Call ${driver.name}`}
            icon="phone-outline"
            variant="secondary"
            size="small"
            onPress={() => call(driver.phone)}
          />
        ) : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ driver: { flex: 1 } });
