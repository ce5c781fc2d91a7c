import { useState } from 'react';
import { DIARY_DAY_COUNT } from '../../domain/diary';
import { getFirstDayKey } from '../../domain/diaryDay';
import { useRunWithErrorDialog } from '../../hooks/useErrorDialog';
import { formatCount } from '../../utils/format';
import { countDaysBetween } from '../../utils/time';
import { Button, Chip, ChipGroup, DateField, Sheet } from '../ui';

const PRESET_DAY_COUNTS = [1, 7, 14, DIARY_DAY_COUNT];

function getRangeError(dayCount) {
  if (dayCount < 1) return 'Choose a first day on or before the last day';
  return dayCount > DIARY_DAY_COUNT ? `One PDF holds up to ${DIARY_DAY_COUNT} days` : null;
}

/**
 * Asks for a range of days, while it is mounted.
 *
 * @param {{onShare: (range: {fromDayKey: string, toDayKey: string}) => Promise<void>}} props
 */
export function ShareDiarySheet({ initialRange, minDayKey, maxDayKey, onShare, onClose }) {
  const runWithErrorDialog = useRunWithErrorDialog();
  const [range, setRange] = useState(initialRange);
  const dayCount = countDaysBetween(range.fromDayKey, range.toDayKey) + 1;
  const error = getRangeError(dayCount);
  const presets = PRESET_DAY_COUNTS.map((count) => ({
    count,
    fromDayKey: getFirstDayKey(range.toDayKey, count),
  })).filter(({ fromDayKey }) => !minDayKey || fromDayKey >= minDayKey);

  async function shareDiary() {
    if (await runWithErrorDialog('Could not make the PDF', () => onShare(range))) onClose();
  }

  return (
    <Sheet
      isOpen
      title="Share diary sheets"
      subtitle="One A4 sheet for each day"
      onClose={onClose}
      footer={
        <Button
          label={error ? 'Share' : `Share ${formatCount(dayCount, 'day')}`}
          icon="tray-arrow-up"
          isDisabled={Boolean(error)}
          onPress={shareDiary}
        />
      }
    >
      <ChipGroup>
        {presets.map(({ count, fromDayKey }) => (
          <Chip
            key={count}
            label={formatCount(count, 'day')}
            isSelected={count === dayCount}
            onPress={() => setRange({ ...range, fromDayKey })}
          />
        ))}
      </ChipGroup>
      <DateField
        label="First day"
        value={range.fromDayKey}
        minimumDate={minDayKey}
        maximumDate={maxDayKey}
        error={error}
        onChange={(fromDayKey) => setRange({ ...range, fromDayKey })}
      />
      <DateField
        label="Last day"
        value={range.toDayKey}
        minimumDate={minDayKey}
        maximumDate={maxDayKey}
        onChange={(toDayKey) => setRange({ ...range, toDayKey })}
      />
    </Sheet>
  );
}
