import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { DefectFields } from '../../../components/DefectFields';
import { Banner, Button, FieldError, Plate, Row, Sheet, TextField } from '../../../components/ui';
import { setAnswer, setRepairReview } from '../../../domain/inspectionDraft';
import { buildNoteSchema, defectSchema, MAX_NOTE_LENGTH } from '../../../domain/validation';
import { useGuardedClose } from '../../../hooks/useDiscardGuard';
import { useDraftValidation } from '../../../hooks/useDraftValidation';
import { OPEN_FAULT_NAME, useInspectionDraft } from '../../../hooks/useInspectionDraft';
import { useLocalValue } from '../../../hooks/useLocalValue';

const disputeSchema = z.object({ note: buildNoteSchema('Say what is still wrong') });

function EditorSheet({ title, rego, saveLabel, error, isEdited, onSave, onClose, children }) {
  const requestClose = useGuardedClose(isEdited, onClose);

  return (
    <Sheet
      isOpen
      onClose={requestClose}
      title={title}
      trailing={<Plate rego={rego} />}
      footer={
        <>
          <FieldError message={error} />
          <Row gap="sm">
            <Button label="Cancel" variant="secondary" onPress={requestClose} />
            <Button label={saveLabel} style={styles.saveButton} onPress={onSave} />
          </Row>
        </>
      }
    >
      {children}
    </Sheet>
  );
}

function DefectSheet({ section, fault, onChange, onSave, onClose }) {
  const { sectionIndex, code } = fault;
  const item = section.checklist.items.find((candidate) => candidate.code === code);
  const { errors, validate } = useDraftValidation(defectSchema, fault);

  function handleSave() {
    const defect = validate();
    if (!defect) return;
    return onSave((draft) =>
      setAnswer(draft, { sectionIndex, code, answer: { result: 'defect', ...defect } }),
    );
  }

  return (
    <EditorSheet
      title={`${item.label} defect`}
      rego={section.vehicle.rego}
      saveLabel="Save defect"
      error={Object.values(errors)[0]}
      isEdited={fault.isEdited}
      onSave={handleSave}
      onClose={onClose}
    >
      <DefectFields
        fieldId={`${section.inspectionId}/${code}`}
        commonFaults={item.commonFaults}
        defect={fault}
        errors={errors}
        onChange={onChange}
      />
    </EditorSheet>
  );
}

function DisputeSheet({ section, fault, onChange, onSave, onClose }) {
  const { sectionIndex, defectId } = fault;
  const repair = section.repairs.find(({ id }) => id === defectId);
  const { errors, validate } = useDraftValidation(disputeSchema, fault);

  function handleSave() {
    const dispute = validate();
    if (!dispute) return;
    const review = { outcome: 'disputed', note: dispute.note };
    return onSave((draft) => setRepairReview(draft, { sectionIndex, defectId, review }));
  }

  return (
    <EditorSheet
      title={`${repair.itemLabel} not fixed`}
      rego={section.vehicle.rego}
      saveLabel="Reopen defect"
      isEdited={fault.isEdited}
      onSave={handleSave}
      onClose={onClose}
    >
      {repair.severity === 'major' ? (
        <Banner
          tone="danger"
          message={`This is a major defect. Reopening it takes ${section.vehicle.rego} out of service.`}
        />
      ) : null}
      <TextField
        label="What is still wrong?"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={fault.note}
        onChangeText={(note) => onChange(() => ({ note }))}
        error={errors.note}
      />
    </EditorSheet>
  );
}

/**
 * Edits the defect or disputed repair that is open. It is stored apart from the draft, so that it
 * survives the app being killed, can be cancelled, and does not re-render the checklist.
 */
export function FaultSheet() {
  const [draft, setDraft] = useInspectionDraft();
  const [fault, setFault] = useLocalValue(OPEN_FAULT_NAME);
  if (!fault) return null;

  const props = {
    section: draft.sections[fault.sectionIndex],
    fault,
    onChange: (getChanges) =>
      setFault((current) => current && { ...current, ...getChanges(current), isEdited: true }),
    onClose: () => setFault(null),
    async onSave(updateDraft) {
      if (await setDraft(updateDraft)) await setFault(null);
    },
  };
  return fault.defectId ? <DisputeSheet {...props} /> : <DefectSheet {...props} />;
}

const styles = StyleSheet.create({ saveButton: { flex: 1 } });
