import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ListRow, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useStyles } from '../../../context/ThemeContext';
import { listShiftVehicles } from '../../../domain/shift';
import { useDriverRunSheets } from '../../../hooks/useDriverRunSheets';
import { useTodayKey } from '../../../hooks/useTodayKey';
import { radii, spacing } from '../../../theme/tokens';
import {
  formatCount,
  formatRelativeDay,
  formatTimeRange,
  formatWeekday,
  joinDetails,
} from '../../../utils/format';
import { getDayKey } from '../../../utils/time';

function DateTile({ dayKey }) {
  const styles = useStyles(createStyles);
  const [weekday, dayOfMonth] = formatWeekday(dayKey).split(' ');
  return (
    <View aria-hidden style={styles.dateTile}>
      <Text variant="caption" color="primary">
        {weekday}
      </Text>
      <Text variant="heading" color="primary">
        {dayOfMonth}
      </Text>
    </View>
  );
}

/** Opens the shift's run-sheet, if this phone has one. */
export function PlannedShiftRow({ overview, shift }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const todayKey = useTodayKey();
  const runSheet = useDriverRunSheets().data?.find(({ id }) => id === shift.id);
  const dayKey = getDayKey(shift.plannedStart, timeZone);
  const regos = listShiftVehicles(overview, shift).map(({ rego }) => rego);
  const times = formatTimeRange(shift.plannedStart, shift.plannedEnd, timeZone);
  const details = joinDetails(...regos, runSheet && formatCount(runSheet.stops.length, 'stop'));

  return (
    <ListRow
      leading={<DateTile dayKey={dayKey} />}
      title={formatRelativeDay(dayKey, todayKey)}
      subtitle={`${times}\n${details}`}
      onPress={runSheet && (() => navigation.navigate('OtherRunSheet', { runSheetId: shift.id }))}
    />
  );
}

const createStyles = (colors) => ({
  dateTile: {
    alignItems: 'center',
    minWidth: 50,
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.tint,
  },
});
