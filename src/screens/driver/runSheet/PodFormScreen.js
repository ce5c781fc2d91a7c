import { useEffect } from 'react';
import { PhraseField } from '../../../components/PhraseField';
import { PhotoField } from '../../../components/photos';
import { SignaturePad } from '../../../components/signature';
import { Banner, SegmentedChoice, Text, TextField } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { signedPodSchema, unsignedPodSchema } from '../../../domain/stopForms';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/validation';
import { useDraftValidation } from '../../../hooks/useDraftValidation';
import { usePermissionStatus, useRequestPermission } from '../../../hooks/usePermissions';
import { useStopActions } from '../../../hooks/useStopActions';
import { useClearStopDraft, useStopDraft } from '../../../hooks/useStopDrafts';
import { joinDetails } from '../../../utils/format';
import { describeLoad } from '../../../utils/stopLabels';
import { StopForm } from './StopForm';
import { StopLoader } from './StopLoader';

const INITIAL_VALUES = {
  isSigned: true,
  receiverName: '',
  signature: null,
  unavailableReason: '',
  photos: [],
};

const PROOF_OPTIONS = [
  { value: true, label: 'Receiver signs' },
  { value: false, label: 'Receiver unavailable' },
];

const COMMON_REASONS = ['Nobody on site', 'Authority to leave', 'After hours', 'Would not sign'];

/** Requests a fix as the proof is gathered, because submitting never waits for GPS. */
function LocationNote({ hasProof }) {
  const { location } = useDevice();
  const status = usePermissionStatus('location');
  const requestPermission = useRequestPermission();

  useEffect(() => {
    if (status === 'granted') location.getCurrentPosition();
  }, [location, status, hasProof]);

  if (status === undefined) return null;
  if (status === 'granted') {
    return (
      <Text variant="meta" color="secondary">
        The time and your location are saved with this proof.
      </Text>
    );
  }
  return (
    <Banner
      icon="map-marker-outline"
      message="Show where you delivered it."
      action={{ label: 'Add location', onPress: () => requestPermission('location') }}
    />
  );
}

function PodForm({ entry }) {
  const { stop } = entry;
  const { submitPod } = useStopActions();
  const clearFailureDraft = useClearStopDraft({ kind: 'failure', stop });
  const draftState = useStopDraft({ kind: 'pod', stop, initialValues: INITIAL_VALUES });
  const { draft, updateDraft } = draftState;
  const { isSigned } = draft;
  const validation = useDraftValidation(isSigned ? signedPodSchema : unsignedPodSchema, draft);
  const { errors } = validation;
  const load = stop.loadSheet ?? stop;
  const createSetter = (name) => (value) => updateDraft(() => ({ [name]: value }));

  async function handleSubmit(signedStop, proof) {
    await submitPod(signedStop, proof);
    await clearFailureDraft();
  }

  return (
    <StopForm
      entry={entry}
      draftState={draftState}
      validation={validation}
      submitButton={{ label: 'Complete delivery', icon: 'check' }}
      onSubmit={handleSubmit}
    >
      <SegmentedChoice
        label="Can someone sign?"
        options={PROOF_OPTIONS}
        value={isSigned}
        onChange={createSetter('isSigned')}
      />
      {isSigned ? (
        <>
          <TextField
            label="Receiver’s name"
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={MAX_SHORT_TEXT_LENGTH}
            value={draft.receiverName}
            onChangeText={createSetter('receiverName')}
            error={errors.receiverName}
          />
          <SignaturePad
            title="Receiver’s signature"
            caption={joinDetails(load.consignmentNo, describeLoad(load))}
            value={draft.signature}
            onChange={createSetter('signature')}
            error={errors.signature}
          />
        </>
      ) : (
        <PhraseField
          label="Why could nobody sign?"
          phrases={COMMON_REASONS}
          value={draft.unavailableReason}
          onChange={createSetter('unavailableReason')}
          error={errors.unavailableReason}
        />
      )}
      <PhotoField
        fieldId={`pod-${stop.id}`}
        hint={isSigned ? 'optional' : 'at least one, of where you left it'}
        photos={draft.photos}
        onChange={(update) => updateDraft(({ photos }) => ({ photos: update(photos) }))}
        error={errors.photos}
      />
      <LocationNote hasProof={draft.signature !== null || draft.photos.length > 0} />
    </StopForm>
  );
}

export function PodFormScreen({ route }) {
  return (
    <StopLoader stopId={route.params.stopId}>{(entry) => <PodForm entry={entry} />}</StopLoader>
  );
}
