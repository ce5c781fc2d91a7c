import { hasFault, toggleFault } from '../domain/defect';
import { MAX_NOTE_LENGTH } from '../domain/validation';
import { PhotoField } from './photos';
import { Chip, ChipGroup, FieldError, RadioCard, Stack, Text, TextField } from './ui';

/**
 * The grade, note and photos of a defect.
 *
 * @param {object} props
 * @param {{severity: string | null, note: string, photos: object[]}} props.defect
 * @param {(getChanges: (defect: object) => object) => void} props.onChange
 */
export function DefectFields({
  fieldId,
  commonFaults,
  defect,
  errors,
  onChange,
  photoHint = 'at least one',
}) {
  return (
    <>
      <Stack gap="sm" role="radiogroup" aria-label="How serious is it?">
        <RadioCard
          title="Minor"
          description="Safe to drive. Needs fixing soon."
          tone="warning"
          isSelected={defect.severity === 'minor'}
          onPress={() => onChange(() => ({ severity: 'minor' }))}
        />
        <RadioCard
          title="Major"
          description="Not safe. Takes it out of service."
          tone="danger"
          isSelected={defect.severity === 'major'}
          onPress={() => onChange(() => ({ severity: 'major' }))}
        />
      </Stack>
      <FieldError message={errors.severity} />
      <Stack gap="xs">
        <Text variant="bodyStrong">What is wrong?</Text>
        <ChipGroup>
          {commonFaults.map((fault) => (
            <Chip
              key={fault}
              label={fault}
              isSelected={hasFault(defect.note, fault)}
              onPress={() => onChange(({ note }) => ({ note: toggleFault(note, fault) }))}
            />
          ))}
        </ChipGroup>
        <TextField
          aria-label="What is wrong?"
          placeholder="Say what you found and where"
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={defect.note}
          onChangeText={(note) => onChange(() => ({ note }))}
          error={errors.note}
        />
      </Stack>
      <PhotoField
        fieldId={fieldId}
        hint={photoHint}
        photos={defect.photos}
        onChange={(update) => onChange(({ photos }) => ({ photos: update(photos) }))}
        error={errors.photos}
      />
    </>
  );
}
