import { MAX_NOTE_LENGTH } from '../domain/validation';
import { Chip, ChipGroup, Stack, Text, TextField } from './ui';

const PHRASE_SEPARATOR = ', ';

function hasPhrase(text, phrase) {
  return text.split(PHRASE_SEPARATOR).includes(phrase);
}

function togglePhrase(text, phrase) {
  const otherParts = text.split(PHRASE_SEPARATOR).filter((part) => part.trim() && part !== phrase);
  return (hasPhrase(text, phrase) ? otherParts : [...otherParts, phrase]).join(PHRASE_SEPARATOR);
}

/** A note, with common phrases that a tap adds to or removes from its text. */
export function PhraseField({
  label,
  phrases,
  placeholder = 'Or say it in your own words',
  value,
  onChange,
  error,
}) {
  return (
    <Stack gap="xs">
      <Text variant="bodyStrong">{label}</Text>
      <ChipGroup>
        {phrases.map((phrase) => (
          <Chip
            key={phrase}
            label={phrase}
            isSelected={hasPhrase(value, phrase)}
            onPress={() => onChange(togglePhrase(value, phrase))}
          />
        ))}
      </ChipGroup>
      <TextField
        aria-label={label}
        placeholder={placeholder}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={value}
        onChangeText={onChange}
        error={error}
      />
    </Stack>
  );
}
