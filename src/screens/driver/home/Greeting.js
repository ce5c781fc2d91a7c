import { StyleSheet, View } from 'react-native';
import { Pill, Row, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { formatTimeRange, formatWeekday, joinDetails } from '../../../utils/format';
import { formatInZone, getDayKey } from '../../../utils/time';

function getSalutation(hour) {
  if (hour < 12) return 'Morning';
  return hour < 17 ? 'Afternoon' : 'Evening';
}

export function Greeting({ assignment, now }) {
  const { name, timeZone } = useUser();
  const { isActive, shift } = assignment;
  const [firstName] = name.split(' ');
  const salutation = getSalutation(Number(formatInZone(now, timeZone, 'H')));
  const plannedTimes =
    shift?.plannedStart && formatTimeRange(shift.plannedStart, shift.plannedEnd, timeZone);

  return (
    <Row justify="space-between">
      <View style={styles.labels}>
        <Text variant="title">{`${salutation}, ${firstName}`}</Text>
        <Text variant="meta" color="secondary">
          {joinDetails(
            formatWeekday(getDayKey(now, timeZone)),
            plannedTimes && `Shift ${plannedTimes}`,
          )}
        </Text>
      </View>
      <Pill label={isActive ? 'On duty' : 'Off'} tone={isActive ? 'success' : 'neutral'} />
    </Row>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1 } });
