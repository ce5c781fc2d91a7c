import { Chip, ChipGroup, Stack, Text, TextField } from '../../../components/ui';
import { hasFault, toggleFault } from '../../../domain/defect';
import { MAX_NOTE_LENGTH } from '../../../domain/validation';

/** A reason, with common ones that a tap adds to or removes from the text. */
export function ReasonField({ label, commonReasons, value, onChange, error }) {
  return (
    <Stack gap="xs">
      <Text variant="bodyStrong">{label}</Text>
      <ChipGroup>
        {commonReasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={hasFault(value, reason)}
            onPress={() => onChange(toggleFault(value, reason))}
          />
        ))}
      </ChipGroup>
      <TextField
        aria-label={label}
        placeholder="Or say it in your own words"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={value}
        onChangeText={onChange}
        error={error}
      />
    </Stack>
  );
}
