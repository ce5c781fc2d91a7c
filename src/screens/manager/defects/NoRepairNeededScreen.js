import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '../../../components/ui';
import { buildNoteSchema, MAX_NOTE_LENGTH, signatureSchema } from '../../../domain/validation';
import { DecisionForm } from './DecisionForm';

const noRepairSchema = z.object({
  note: buildNoteSchema('Say what was checked'),
  signature: signatureSchema,
});

export function NoRepairNeededScreen() {
  const form = useForm({
    resolver: zodResolver(noRepairSchema),
    defaultValues: { note: '', signature: null },
  });

  return (
    <DecisionForm
      decision="no-repair-needed"
      title="No repair needed"
      submitLabel="Sign off"
      form={form}
    >
      <FormTextField
        control={form.control}
        name="note"
        label="Why is no repair needed?"
        placeholder="Who checked it, and what they found"
        hint="The next driver reads this at pre-trip."
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </DecisionForm>
  );
}
