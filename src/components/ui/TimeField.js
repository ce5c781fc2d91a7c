import { useState } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { formatTimeOfDay } from '../../utils/format';
import { getWallClock } from '../../utils/time';
import { Field } from './Field';
import { FieldButton } from './FieldButton';

// A time of day has no zone. The picker runs in UTC, where daylight saving skips no hour.
const PICKER_TIME_ZONE = 'UTC';
const INITIAL_TIME = '09:00';

function toPickerDate(timeOfDay) {
  return new Date(`2000-01-01T${timeOfDay}Z`);
}

/** value is an HH:mm string. */
export function TimeField({
  label,
  value,
  onChange,
  hint,
  error,
  placeholder = 'Choose a time',
  style,
}) {
  const { DateTimePicker } = useDevice();
  const [pickerDate, setPickerDate] = useState(null);

  function handleChange(date) {
    setPickerDate(null);
    onChange(getWallClock(date, PICKER_TIME_ZONE).timeOfDay);
  }

  return (
    <Field label={label} hint={hint} error={error} isFocused={pickerDate !== null} style={style}>
      <FieldButton
        label={label}
        text={value ? formatTimeOfDay(value) : null}
        placeholder={placeholder}
        icon="clock-outline"
        onPress={() => setPickerDate(toPickerDate(value || INITIAL_TIME))}
      />
      {pickerDate ? (
        <DateTimePicker
          mode="time"
          value={pickerDate}
          timeZone={PICKER_TIME_ZONE}
          onChange={handleChange}
          onDismiss={() => setPickerDate(null)}
        />
      ) : null}
    </Field>
  );
}
