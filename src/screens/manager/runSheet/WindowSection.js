import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Banner, Chip, FormTimeField, Row, Section, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { getShiftDayRange, isWindowOutsideShift, resolveWindow } from '../../../domain/stopWindow';
import { formatTimeRange, formatWeekday } from '../../../utils/format';
import { getDayKey, listDayKeys } from '../../../utils/time';

const FIELD_NAMES = ['startTime', 'endTime', 'dayKey'];

export function WindowSection({ form, runSheet }) {
  const { timeZone } = useUser();
  const { control, setValue } = form;
  const [startTime, endTime, dayKey] = useWatch({ control, name: FIELD_NAMES });
  const stopWindow = resolveWindow({ startTime, endTime, dayKey }, runSheet, timeZone);
  const [startDayKey, endDayKey] = [stopWindow.windowStart, stopWindow.windowEnd].map(
    (instant) => instant && getDayKey(instant, timeZone),
  );
  const selectedDayKey = startDayKey ?? endDayKey;
  const shiftDayKeys = listDayKeys(...getShiftDayRange(runSheet, timeZone));

  function clearWindow() {
    FIELD_NAMES.forEach((name) => setValue(name, null, { shouldDirty: true }));
  }

  return (
    <Section
      title="Delivery window"
      action={selectedDayKey ? { label: 'Clear', onPress: clearWindow } : null}
    >
      <Row align="flex-start">
        <FormTimeField
          control={control}
          name="startTime"
          label="From"
          placeholder="Any time"
          style={styles.time}
        />
        <FormTimeField
          control={control}
          name="endTime"
          label="Until"
          placeholder="Any time"
          style={styles.time}
        />
      </Row>
      {selectedDayKey && shiftDayKeys.length > 1 ? (
        <Row gap="sm" wrap>
          {shiftDayKeys.map((shiftDayKey) => (
            <Chip
              key={shiftDayKey}
              label={formatWeekday(shiftDayKey)}
              isSelected={shiftDayKey === selectedDayKey}
              onPress={() => setValue('dayKey', shiftDayKey, { shouldDirty: true })}
            />
          ))}
        </Row>
      ) : null}
      {endDayKey && endDayKey !== selectedDayKey ? (
        <Text variant="label" color="primary">
          Runs past midnight, into {formatWeekday(endDayKey)}.
        </Text>
      ) : null}
      {isWindowOutsideShift(stopWindow, runSheet) ? (
        <Banner
          tone="warning"
          message={`This is outside the shift, ${formatTimeRange(runSheet.plannedStart, runSheet.plannedEnd, timeZone)}.`}
        />
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({ time: { flex: 1 } });
