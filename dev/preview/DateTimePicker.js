import { useState } from 'react';
import { Button, Sheet } from '../../src/components/ui';
import { getDayKey, getInstant, getWallClock } from '../../src/utils/time';

const INPUT_STYLE = {
  height: 54,
  padding: '0 14px',
  borderRadius: 12,
  borderWidth: 1,
  fontSize: 17,
};

/** The browser's own date or time input, in a sheet. */
export function DateTimePicker({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}) {
  const isDate = mode === 'date';
  const { dayKey, timeOfDay } = getWallClock(value, timeZone);
  const [text, setText] = useState(isDate ? dayKey : timeOfDay);
  const toLimit = (date) => (isDate && date ? getDayKey(date, timeZone) : undefined);

  function handleDone() {
    onChange(new Date(getInstant(isDate ? text : dayKey, isDate ? timeOfDay : text, timeZone)));
  }

  return (
    <Sheet
      isOpen
      title={isDate ? 'Choose a date' : 'Choose a time'}
      onClose={onDismiss}
      footer={<Button label="Done" isDisabled={!text} onPress={handleDone} />}
    >
      <input
        aria-label="Picker value"
        type={mode}
        value={text}
        min={toLimit(minimumDate)}
        max={toLimit(maximumDate)}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
}
