import { useNavigation } from '@react-navigation/native';
import { Button, Row } from '../../../components/ui';

export function SecondaryLinks({ canSwapVehicle }) {
  const navigation = useNavigation();
  return (
    <Row justify="space-evenly" gap="sm" wrap>
      {canSwapVehicle ? (
        <Button
          label="Swap vehicle"
          variant="text"
          onPress={() => navigation.navigate('ChooseVehicles', { kind: 'pre' })}
        />
      ) : null}
      <Button
        label="Report defect"
        variant="text"
        onPress={() => navigation.navigate('ReportDefect')}
      />
      <Button label="Roster" variant="text" onPress={() => navigation.navigate('Roster')} />
    </Row>
  );
}
