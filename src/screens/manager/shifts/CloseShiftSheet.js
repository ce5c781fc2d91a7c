import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner, Button, FormTextField, Sheet, Text } from '../../../components/ui';
import { buildNoteSchema, MAX_NOTE_LENGTH } from '../../../domain/validation';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useCloseShiftAsManager } from '../../../hooks/useShifts';

const closeSchema = z.object({ reason: buildNoteSchema('Say why you are closing it') });

export function CloseShiftSheet({ shift, isOpen, onClose }) {
  const closeShift = useCloseShiftAsManager();
  const form = useForm({ resolver: zodResolver(closeSchema), defaultValues: { reason: '' } });
  const { submit, errorMessage } = useFormSubmit(form, async (values) => {
    await closeShift(shift.id, values);
    onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      title="Close this shift?"
      subtitle={shift.driver.name}
      onClose={onClose}
      footer={<Button label="Close shift now" variant="danger" onPress={submit} />}
    >
      <Text color="secondary">
        This frees its vehicles and goes in the audit log. The work diary does not change: only the
        driver can write in it.
      </Text>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Driver went home without ending the shift"
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
    </Sheet>
  );
}
