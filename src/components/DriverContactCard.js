import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCall } from '../hooks/useCall';
import { Avatar, Button, Card, IconButton, ListRow, Row, Touchable, useIsNarrow } from './ui';

function CallButton({ driver }) {
  const call = useCall();
  const isNarrow = useIsNarrow();
  const label = `Call ${driver.name}`;
  const props = { icon: 'phone-outline', variant: 'secondary', onPress: () => call(driver.phone) };
  if (isNarrow) return <IconButton label={label} {...props} />;
  return <Button label="Call" aria-label={label} size="small" {...props} />;
}

/** For managers: opens the driver's record, with a Call button when there is a number. */
export function DriverContactCard({ driver }) {
  const navigation = useNavigation();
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
        {driver.phone ? <CallButton driver={driver} /> : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ driver: { flex: 1 } });
