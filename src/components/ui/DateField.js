import { useState } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { formatDate } from '../../utils/format';
import { getDayKey } from '../../utils/time';
import { Field } from './Field';
import { FieldButton } from './FieldButton';
import { IconButton } from './IconButton';

// A calendar day has no zone. The picker runs in UTC, so the phone's zone cannot shift the day.
const PICKER_TIME_ZONE = 'UTC';

function toPickerDate(dayKey, timeOfDay) {
  return dayKey ? new Date(`${dayKey}T${timeOfDay}Z`) : undefined;
}

function getInitialDayKey(minimumDate, maximumDate) {
  const todayKey = getDayKey(Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone);
  if (minimumDate && todayKey < minimumDate) return minimumDate;
  return maximumDate && todayKey > maximumDate ? maximumDate : todayKey;
}

/** value, minimumDate and maximumDate are YYYY-MM-DD strings. */
export function DateField({
  label,
  value,
  onChange,
  hint,
  error,
  minimumDate,
  maximumDate,
  isClearable = false,
  placeholder = 'Choose a date',
  style,
}) {
  const { DateTimePicker } = useDevice();
  const [pickerDate, setPickerDate] = useState(null);
  const canClear = isClearable && Boolean(value);

  function openPicker() {
    setPickerDate(toPickerDate(value || getInitialDayKey(minimumDate, maximumDate), '12:00:00'));
  }

  function handleChange(date) {
    setPickerDate(null);
    onChange(getDayKey(date, PICKER_TIME_ZONE));
  }

  return (
    <Field label={label} hint={hint} error={error} isFocused={pickerDate !== null} style={style}>
      <FieldButton
        label={label}
        text={value ? formatDate(value) : null}
        placeholder={placeholder}
        icon={canClear ? null : 'calendar-blank-outline'}
        onPress={openPicker}
      />
      {canClear ? (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={`Clear ${label}`}
          onPress={() => onChange(null)}
        />
      ) : null}
      {pickerDate ? (
        <DateTimePicker
          mode="date"
          value={pickerDate}
          timeZone={PICKER_TIME_ZONE}
          minimumDate={toPickerDate(minimumDate, '00:00:00')}
          maximumDate={toPickerDate(maximumDate, '23:59:59')}
          onChange={handleChange}
          onDismiss={() => setPickerDate(null)}
        />
      ) : null}
    </Field>
  );
}
