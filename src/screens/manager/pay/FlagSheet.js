import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Banner, Button, FormTextField, Sheet, Text } from '../../../components/ui';
import { payFlagSchema } from '../../../domain/pay';
import { MAX_NOTE_LENGTH } from '../../../domain/validation';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { usePayActions } from '../../../hooks/usePay';

export function FlagSheet({ line, isOpen, onClose }) {
  const { flagLine } = usePayActions();
  const form = useForm({ resolver: zodResolver(payFlagSchema), defaultValues: { note: '' } });
  const { submit, errorMessage } = useFormSubmit(form, async ({ note }) => {
    await flagLine({ driverId: line.driver.id, from: line.periodStart, to: line.periodEnd, note });
    form.reset();
    onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      title="Flag this pay"
      subtitle={line.driver.name}
      onClose={onClose}
      footer={<Button label="Save flag" onPress={submit} />}
    >
      <Text color="secondary">It stays at the top of the list until someone approves it.</Text>
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="What needs checking?"
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
    </Sheet>
  );
}
