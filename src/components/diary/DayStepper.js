import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { sizes, spacing } from '../../theme/tokens';
import { describeDayZone } from '../../utils/diaryLabels';
import { formatDate, formatWeekday, joinDetails } from '../../utils/format';
import { addDaysToKey, getDayKey, getInstant } from '../../utils/time';
import { Icon, IconButton, Row, Text, Touchable } from '../ui';

function formatDayTitle(dayKey, todayKey) {
  if (dayKey === todayKey) return `Today, ${formatWeekday(dayKey)}`;
  return dayKey.slice(0, 4) === todayKey.slice(0, 4) ? formatWeekday(dayKey) : formatDate(dayKey);
}

export function DayStepper({ day, minDayKey, onChangeDay }) {
  const { DateTimePicker } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { dayKey, timeZone } = day;
  const todayKey = getDayKey(day.nowMs, timeZone);
  const title = formatDayTitle(dayKey, todayKey);
  const zone = describeDayZone(day);
  const toPickerDate = (key, timeOfDay) => new Date(getInstant(key, timeOfDay, timeZone));

  function handlePick(date) {
    setIsPickerOpen(false);
    const pickedKey = getDayKey(date, timeZone);
    if (pickedKey > todayKey) onChangeDay(todayKey);
    else onChangeDay(minDayKey && pickedKey < minDayKey ? minDayKey : pickedKey);
  }

  return (
    <Row style={styles.row}>
      <IconButton
        variant="plain"
        icon="chevron-left"
        label="Previous day"
        isDisabled={Boolean(minDayKey) && dayKey <= minDayKey}
        onPress={() => onChangeDay(addDaysToKey(dayKey, -1))}
      />
      <Touchable
        aria-label={`${joinDetails(title, zone)}. Choose a day`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.title}
      >
        <Row style={styles.day}>
          <Text variant="bodyStrong" align="center">
            {title}
          </Text>
          <Icon name="menu-down" size={20} color="secondary" />
        </Row>
        <Text variant="caption" color="secondary" align="center">
          {zone}
        </Text>
      </Touchable>
      <IconButton
        variant="plain"
        icon="chevron-right"
        label="Next day"
        isDisabled={dayKey >= todayKey}
        onPress={() => onChangeDay(addDaysToKey(dayKey, 1))}
      />
      {isPickerOpen ? (
        <DateTimePicker
          mode="date"
          value={toPickerDate(dayKey, '12:00')}
          timeZone={timeZone}
          minimumDate={minDayKey ? toPickerDate(minDayKey, '00:00') : undefined}
          maximumDate={toPickerDate(todayKey, '23:59')}
          onChange={handlePick}
          onDismiss={() => setIsPickerOpen(false)}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch targets reach into the card's padding.
  row: { gap: 0, margin: -spacing.md },
  title: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  day: { gap: 0, maxWidth: '100%' },
});
