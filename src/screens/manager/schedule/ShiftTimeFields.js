import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DateField, FormDateField, FormTimeField, Row } from '../../../components/ui';
import { findPeriodError, getEndDayKey } from '../../../domain/shiftForm';
import { formatDuration } from '../../../utils/format';
import { toEpochMs } from '../../../utils/time';

export function ShiftTimeFields({ control, values, period }) {
  const { field: endDayField } = useController({ control, name: 'endDayKey' });
  const error = findPeriodError(period);
  const durationMs = toEpochMs(period.plannedEnd) - toEpochMs(period.plannedStart);

  return (
    <>
      <Row wrap align="flex-start">
        <FormDateField control={control} name="dayKey" label="Start date" style={styles.date} />
        <FormTimeField control={control} name="startTime" label="Start time" style={styles.time} />
      </Row>
      <Row wrap align="flex-start">
        <DateField
          label="Finish date"
          value={getEndDayKey(values)}
          onChange={endDayField.onChange}
          minimumDate={values.dayKey}
          error={error}
          style={styles.date}
        />
        <FormTimeField
          control={control}
          name="endTime"
          label="Finish time"
          hint={error ? null : `${formatDuration(durationMs)} shift`}
          style={styles.time}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 148 },
  time: { flexGrow: 1, flexBasis: 128 },
});
