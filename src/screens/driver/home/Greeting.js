import { StyleSheet, View } from 'react-native';
import { Pill, Row, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { formatTimeRange, formatWeekday, joinDetails } from '../../../utils/format';
import { getWallClock } from '../../../utils/time';

function getSalutation(timeOfDay) {
  if (timeOfDay < '12:00') return 'Morning';
  return timeOfDay < '17:00' ? 'Afternoon' : 'Evening';
}

export function Greeting({ assignment, now }) {
  const { name, timeZone } = useUser();
  const { isActive, shift } = assignment;
  const [firstName] = name.split(' ');
  const { dayKey, timeOfDay } = getWallClock(now, timeZone);
  const plannedTimes =
    shift?.plannedStart && formatTimeRange(shift.plannedStart, shift.plannedEnd, timeZone);

  return (
    <Row justify="space-between">
      <View style={styles.labels}>
        <Text variant="title">{`${getSalutation(timeOfDay)}, ${firstName}`}</Text>
        <Text variant="meta" color="secondary">
          {joinDetails(formatWeekday(dayKey), plannedTimes && `Shift ${plannedTimes}`)}
        </Text>
      </View>
      <Pill label={isActive ? 'On duty' : 'Off'} tone={isActive ? 'success' : 'neutral'} />
    </Row>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1 } });
