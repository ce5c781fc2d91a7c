import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DateField, FormDateField, FormTimeField, Row, TextField } from '../../../components/ui';
import {
  findBreakError,
  findPeriodError,
  getBreakText,
  getEndDayKey,
  getPeriodMinutes,
} from '../../../domain/shiftForm';
import { formatMinutes } from '../../../utils/format';

function BreakField({ control, values, period }) {
  const { ref, onChange } = useController({ control, name: 'breakText' }).field;
  const text = getBreakText(values, period);
  const hasValidPeriod = !findPeriodError(period);
  const error = hasValidPeriod ? findBreakError(text, period) : null;
  const paidMinutes = getPeriodMinutes(period) - Number(text);

  return (
    <TextField
      ref={ref}
      label="Unpaid breaks"
      suffix="min"
      inputMode="numeric"
      value={text}
      onChangeText={onChange}
      error={error}
      hint={hasValidPeriod && !error ? `Pay expects ${formatMinutes(paidMinutes)} of work` : null}
    />
  );
}

export function ShiftTimeFields({ control, values, period }) {
  const { field: endDayField } = useController({ control, name: 'endDayKey' });
  const error = findPeriodError(period);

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
          hint={error ? null : `${formatMinutes(getPeriodMinutes(period))} shift`}
          style={styles.time}
        />
      </Row>
      <BreakField control={control} values={values} period={period} />
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 148 },
  time: { flexGrow: 1, flexBasis: 128 },
});
