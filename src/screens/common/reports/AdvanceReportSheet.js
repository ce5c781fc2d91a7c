import { useForm } from 'react-hook-form';
import { Banner, Button, FormTextField, Sheet } from '../../../components/ui';
import { MAX_NOTE_LENGTH } from '../../../domain/validation';
import { useGuardedClose } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useAdvanceReport } from '../../../hooks/useReports';

/** By the report's present status. */
export const NEXT_STEPS = {
  open: {
    status: 'reviewed',
    label: 'Review report',
    icon: 'eye-check-outline',
    confirmLabel: 'Mark as reviewed',
    placeholder: 'What happens next?',
  },
  reviewed: {
    status: 'closed',
    label: 'Close report',
    icon: 'archive-outline',
    confirmLabel: 'Mark as closed',
    placeholder: 'What was the outcome?',
  },
};

export function AdvanceReportSheet({ reportId, step, onClose }) {
  const advanceReport = useAdvanceReport();
  const form = useForm({ defaultValues: { note: '' } });
  const { submit, errorMessage } = useFormSubmit(form, async ({ note }) => {
    await advanceReport(reportId, { status: step.status, note: note.trim() || null });
    onClose();
  });

  const requestClose = useGuardedClose(form.formState.isDirty, onClose);

  return (
    <Sheet
      isOpen
      title={step.label}
      subtitle="The driver sees your note. It cannot be changed later."
      onClose={requestClose}
      footer={<Button label={step.confirmLabel} onPress={submit} />}
    >
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <FormTextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder={step.placeholder}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </Sheet>
  );
}
