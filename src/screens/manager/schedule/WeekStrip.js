import { View } from 'react-native';
import { Button, IconButton, Row, Stack, Text, Touchable } from '../../../components/ui';
import { useStyles } from '../../../context/ThemeContext';
import { getWeekStartKey, WEEK_DAY_COUNT } from '../../../domain/schedule';
import { useTodayKey } from '../../../hooks/useTodayKey';
import { COMPACT_FONT_SCALE_LIMIT, radii, spacing } from '../../../theme/tokens';
import { formatLongDate, formatWeekday } from '../../../utils/format';
import { addDaysToKey, listDayKeys } from '../../../utils/time';
import { formatWeek } from './scheduleLabels';

function DayButton({ dayKey, isSelected, isToday, onPress }) {
  const styles = useStyles(createStyles);
  const [weekday, dayOfMonth] = formatWeekday(dayKey).split(' ');
  const textProps = { maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT, numberOfLines: 1 };
  return (
    <Touchable
      aria-label={`${formatLongDate(dayKey)}${isToday ? ', today' : ''}`}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text variant="caption" color={isSelected ? 'onPrimary' : 'secondary'} {...textProps}>
        {weekday}
      </Text>
      <Text variant="heading" color={isSelected ? 'onPrimary' : 'text'} {...textProps}>
        {dayOfMonth}
      </Text>
    </Touchable>
  );
}

export function WeekStrip({ dayKey, onChange }) {
  const styles = useStyles(createStyles);
  const todayKey = useTodayKey();
  const weekStartKey = getWeekStartKey(dayKey);
  const moveByWeeks = (weekCount) => onChange(addDaysToKey(dayKey, weekCount * WEEK_DAY_COUNT));

  return (
    <Stack gap="xs" style={styles.strip}>
      <Row gap="xs">
        <Text variant="bodyStrong" style={styles.title}>
          {formatWeek(weekStartKey)}
        </Text>
        {dayKey === todayKey ? null : (
          <Button variant="text" label="Today" onPress={() => onChange(todayKey)} />
        )}
        <View style={styles.pager}>
          <IconButton
            variant="plain"
            icon="chevron-left"
            label="Previous week"
            onPress={() => moveByWeeks(-1)}
          />
          <IconButton
            variant="plain"
            icon="chevron-right"
            label="Next week"
            onPress={() => moveByWeeks(1)}
          />
        </View>
      </Row>
      <Row gap="xs">
        {listDayKeys(weekStartKey, addDaysToKey(weekStartKey, WEEK_DAY_COUNT - 1)).map((key) => (
          <DayButton
            key={key}
            dayKey={key}
            isSelected={key === dayKey}
            isToday={key === todayKey}
            onPress={() => onChange(key)}
          />
        ))}
      </Row>
    </Stack>
  );
}

const createStyles = (colors) => ({
  // The pager's touch targets overlap the margins above and beside it.
  strip: { marginTop: -spacing.md },
  pager: { flexDirection: 'row', marginRight: -spacing.md },
  title: { flex: 1 },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.tile,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  today: { borderColor: colors.primary, backgroundColor: colors.tint },
  selected: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
});
