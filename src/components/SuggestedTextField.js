import { useController } from 'react-hook-form';
import { Chip, ChipGroup, FormTextField, Stack } from './ui';
import { MAX_NOTE_LENGTH } from '../domain/validation';

/** A text field with common answers that fill it in one tap. */
export function SuggestedTextField({ control, name, label, suggestions }) {
  const { field } = useController({ control, name });
  // A stray tap must not replace what the driver has typed.
  const hasOwnText = Boolean(field.value) && !suggestions.includes(field.value);
  return (
    <Stack gap="xs">
      <FormTextField
        control={control}
        name={name}
        label={label}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      {hasOwnText ? null : (
        <ChipGroup>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={field.value === suggestion}
              onPress={() => field.onChange(suggestion)}
            />
          ))}
        </ChipGroup>
      )}
    </Stack>
  );
}
