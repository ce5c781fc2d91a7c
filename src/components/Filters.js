import { useState } from 'react';
import { Chip, RadioCard, Sheet, Stack } from './ui';

/** A chip that opens a chooser while selectedLabel is empty, and otherwise clears the filter. */
export function ClearableFilter({ label, selectedLabel, onOpen, onClear }) {
  if (selectedLabel)
    return <Chip isSelected icon="close" label={selectedLabel} onPress={onClear} />;
  return <Chip icon="chevron-down" label={label} onPress={onOpen} />;
}

/** A filter with a few options, each {value, label, icon?}. value is undefined when it is off. */
export function OptionFilter({ label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <ClearableFilter
        label={label}
        selectedLabel={options.find((option) => option.value === value)?.label}
        onOpen={() => setIsOpen(true)}
        onClear={() => onChange(undefined)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <Stack gap="sm" role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <RadioCard
              key={option.value}
              icon={option.icon}
              title={option.label}
              onPress={() => selectOption(option)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}

/** Turns a map of badges from utils/labels.js into an OptionFilter's options. */
export function buildFilterOptions(badgesByValue) {
  return Object.entries(badgesByValue).map(([value, badge]) => ({ ...badge, value }));
}
