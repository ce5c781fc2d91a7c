import { PhotoField } from './photos';
import { PhraseField } from './PhraseField';
import { FieldError, RadioCard, Stack, Text } from './ui';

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
        <Text variant="bodyStrong">How serious is it?</Text>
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
      <PhraseField
        label="What is wrong?"
        phrases={commonFaults}
        placeholder="Say what you found and where"
        value={defect.note}
        onChange={(note) => onChange(() => ({ note }))}
        error={errors.note}
      />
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
