import { Chip } from './Chip';
import { ChipScroller } from './ChipScroller';

export function ChipRow({ options, value, onChange }) {
  return (
    <ChipScroller>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipScroller>
  );
}
