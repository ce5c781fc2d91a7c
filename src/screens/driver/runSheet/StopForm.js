import { useNavigation } from '@react-navigation/native';
import {
  Banner,
  Button,
  FieldError,
  Header,
  IconButton,
  Screen,
  useConfirm,
} from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { createId } from '../../../utils/ids';
import { STOP_FORMS } from './stopForms';

function getChangeMessage({ stop, runSheet, draft }) {
  if (!runSheet) return 'The office took this stop off your run-sheet. You can still save this.';
  if (stop.revision === draft.stop.revision) return null;
  return 'The office changed this stop after you started. What you entered is kept.';
}

/**
 * The screen around the fields of a form at a stop.
 *
 * @param {object} props
 * @param {{stop: object, runSheet: object | null}} props.entry From StopLoader.
 * @param {object} props.draftState From useStopDraft.
 * @param {object} props.validation From useDraftValidation.
 * @param {(stop: object, values: object) => Promise<void>} props.onSubmit From useStopActions.
 */
export function StopForm({ entry, draftState, validation, submitButton, onSubmit, children }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { haptics } = useDevice();
  const runWithErrorDialog = useRunWithErrorDialog();
  const { draft, clearDraft } = draftState;
  const { title } = STOP_FORMS[draft.kind];
  const changeMessage = getChangeMessage({ ...entry, draft });

  async function handleSubmit() {
    const values = validation.validate();
    if (!values) return;
    // A load sheet that is accepted as planned has no edits, so its draft has no id yet.
    const submitDraft = () => onSubmit(draft.stop, { id: draft.id ?? createId(), ...values });
    if (!(await runWithErrorDialog(`${title} not saved`, submitDraft))) return;
    haptics.success();
    navigation.popTo('Stop', { stopId: entry.stop.id });
    await clearDraft();
  }

  async function handleDiscard() {
    const isConfirmed = await confirm({
      title: 'Discard this draft?',
      message: 'What you entered here is deleted, with its photos.',
      tone: 'danger',
      icon: 'delete-outline',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await clearDraft();
  }

  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={entry.stop.siteName}
          onBack={navigation.goBack}
          trailing={
            draft.id ? (
              <IconButton icon="delete-outline" label="Discard draft" onPress={handleDiscard} />
            ) : null
          }
        />
      }
      footer={
        <>
          <FieldError message={Object.values(validation.errors)[0]} />
          <Button {...submitButton} onPress={handleSubmit} />
        </>
      }
    >
      {changeMessage ? <Banner tone="warning" message={changeMessage} /> : null}
      {children}
    </Screen>
  );
}
