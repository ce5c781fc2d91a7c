import { StyleSheet, View } from 'react-native';
import { Pill, Row, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useClock';
import { useFatigue } from '../../../hooks/useFatigue';
import { getDutyStatusBadge } from '../../../utils/fatigueLabels';
import { formatTimeRange, formatWeekday, joinDetails } from '../../../utils/format';
import { getWallClock } from '../../../utils/time';

function getSalutation(timeOfDay) {
  if (timeOfDay < '12:00') return 'Morning';
  return timeOfDay < '17:00' ? 'Afternoon' : 'Evening';
}

export function Greeting({ shift }) {
  const { name, timeZone } = useUser();
  const now = useNow();
  const fatigue = useFatigue();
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
      <Pill {...getDutyStatusBadge({ activity: fatigue?.activity, isOnShift: false })} />
    </Row>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1 } });
