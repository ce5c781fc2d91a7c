import { PhraseField } from '../../../components/PhraseField';
import { CallOfficeButton } from '../../../components/CallOfficeButton';
import { Banner } from '../../../components/ui';
import { failureSchema } from '../../../domain/stopForms';
import { useDraftValidation } from '../../../hooks/useDraftValidation';
import { useStopActions } from '../../../hooks/useStopActions';
import { useStopDraft } from '../../../hooks/useStopDrafts';
import { StopForm } from './StopForm';
import { StopLoader } from './StopLoader';

const COMMON_REASONS = [
  'Site closed',
  'Delivery refused',
  'No truck access',
  'Goods damaged',
  'Wrong address',
  'Out of driving hours',
];

function StopFailureForm({ entry }) {
  const { markFailed } = useStopActions();
  const draftState = useStopDraft({
    kind: 'failure',
    stop: entry.stop,
    initialValues: { reason: '' },
  });
  const { draft, updateDraft } = draftState;
  const validation = useDraftValidation(failureSchema, draft);

  return (
    <StopForm
      entry={entry}
      draftState={draftState}
      validation={validation}
      submitButton={{ label: 'Mark as failed', variant: 'danger' }}
      onSubmit={markFailed}
    >
      <PhraseField
        label="Why can’t you deliver?"
        phrases={COMMON_REASONS}
        value={draft.reason}
        onChange={(reason) => updateDraft(() => ({ reason }))}
        error={validation.errors.reason}
      />
      <Banner message="The office sees your reason. You can still deliver this stop later." />
      <CallOfficeButton variant="secondary" size="small" />
    </StopForm>
  );
}

export function StopFailureFormScreen({ route }) {
  return (
    <StopLoader stopId={route.params.stopId}>
      {(entry) => <StopFailureForm entry={entry} />}
    </StopLoader>
  );
}
