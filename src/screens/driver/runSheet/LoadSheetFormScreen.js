import { PhotoField } from '../../../components/photos';
import { Banner, TextField } from '../../../components/ui';
import { loadSheetSchema } from '../../../domain/stopForms';
import { MAX_NOTE_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../../../domain/validation';
import { useDraftValidation } from '../../../hooks/useDraftValidation';
import { useStopActions } from '../../../hooks/useStopActions';
import { useStopDraft } from '../../../hooks/useStopDrafts';
import { joinDetails } from '../../../utils/format';
import { describeLoad } from '../../../utils/stopLabels';
import { StopForm } from './StopForm';
import { StopLoader } from './StopLoader';
import { useRecordPhotos } from './useRecordPhotos';

function getInitialValues({ consignmentNo, items, weightKg, photos = [] }) {
  return {
    consignmentNo: consignmentNo ?? '',
    items: items ?? '',
    weightKg: String(weightKg ?? ''),
    // An offline copy from an earlier release lacks the sha256 that declares a photo again.
    photos: photos.filter(({ sha256 }) => sha256).map((photo) => ({ ...photo, isDeclared: true })),
  };
}

function LoadSheetForm({ entry }) {
  const { stop } = entry;
  const { submitLoadSheet } = useStopActions();
  const initialValues = getInitialValues(stop.loadSheet ?? stop);
  const draftState = useStopDraft({ kind: 'loadSheet', stop, initialValues });
  const { draft, updateDraft } = draftState;
  const validation = useDraftValidation(loadSheetSchema, draft);
  const photos = useRecordPhotos(draft.photos);
  const plan = joinDetails(stop.consignmentNo, describeLoad(stop));

  const getFieldProps = (name) => ({
    value: draft[name],
    onChangeText: (text) => updateDraft(() => ({ [name]: text })),
    error: validation.errors[name],
  });

  return (
    <StopForm
      entry={entry}
      draftState={draftState}
      validation={validation}
      submitButton={{ label: 'Save load sheet', icon: 'check' }}
      onSubmit={submitLoadSheet}
    >
      {plan ? <Banner icon="package-variant-closed" message={`Planned: ${plan}`} /> : null}
      <TextField
        label="Consignment number"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        {...getFieldProps('consignmentNo')}
      />
      <TextField label="Items" multiline maxLength={MAX_NOTE_LENGTH} {...getFieldProps('items')} />
      <TextField label="Weight" suffix="kg" inputMode="decimal" {...getFieldProps('weightKg')} />
      <PhotoField
        fieldId={`load-sheet-${stop.id}`}
        hint="the load, restraints or paperwork"
        photos={photos}
        onChange={(update) => updateDraft((current) => ({ photos: update(current.photos) }))}
      />
    </StopForm>
  );
}

export function LoadSheetFormScreen({ route }) {
  return (
    <StopLoader stopId={route.params.stopId}>
      {(entry) => <LoadSheetForm entry={entry} />}
    </StopLoader>
  );
}
