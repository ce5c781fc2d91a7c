import { useState } from 'react';
import { ClearableFilter } from '../../../components/Filters';
import { Button, Chip, ChipGroup, DateField, Sheet } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useClock';
import { formatRelativeDay } from '../../../utils/format';
import { addDaysToKey, getDayKey } from '../../../utils/time';

const PRESETS = [
  { label: 'Today', dayCount: 1 },
  { label: 'Last 7 days', dayCount: 7 },
  { label: 'Last 28 days', dayCount: 28 },
];

function describeRange({ from, to }, todayKey) {
  const [fromText, toText] = [from, to].map((day) => day && formatRelativeDay(day, todayKey));
  if (from && to) return from === to ? fromText : `${fromText} – ${toText}`;
  if (from) return `From ${fromText}`;
  return to && `To ${toText}`;
}

/** from and to are inclusive YYYY-MM-DD days, each undefined when open-ended. */
export function DateRangeFilter({ from, to, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const todayKey = getDayKey(useNow(), useUser().timeZone);
  const closeSheet = () => setIsOpen(false);

  function selectPreset({ dayCount }) {
    onChange({ from: addDaysToKey(todayKey, 1 - dayCount), to: todayKey });
    closeSheet();
  }

  return (
    <>
      <ClearableFilter
        label="Dates"
        selectedLabel={describeRange({ from, to }, todayKey)}
        onOpen={() => setIsOpen(true)}
        onClear={() => onChange({ from: undefined, to: undefined })}
      />
      <Sheet
        isOpen={isOpen}
        title="Dates"
        onClose={closeSheet}
        footer={<Button label="Show inspections" onPress={closeSheet} />}
      >
        <ChipGroup>
          {PRESETS.map((preset) => (
            <Chip key={preset.label} label={preset.label} onPress={() => selectPreset(preset)} />
          ))}
        </ChipGroup>
        <DateField
          label="From"
          value={from}
          maximumDate={to ?? todayKey}
          onChange={(day) => onChange({ from: day, to })}
        />
        <DateField
          label="To"
          value={to}
          minimumDate={from}
          maximumDate={todayKey}
          onChange={(day) => onChange({ from, to: day })}
        />
      </Sheet>
    </>
  );
}
