import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner, FormTextField } from '../../../components/ui';
import {
  buildNoteSchema,
  buildOptionalSchema,
  MAX_NOTE_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  moneySchema,
  signatureSchema,
} from '../../../domain/validation';
import { DecisionForm } from './DecisionForm';

const repairSchema = z.object({
  repairer: z.string().trim().min(1, 'Say who did the repair'),
  work: buildNoteSchema('Say what was done'),
  cost: buildOptionalSchema(moneySchema),
  signature: signatureSchema,
});

export function RecordRepairScreen({ route }) {
  const { proposal } = route.params;
  const form = useForm({
    resolver: zodResolver(repairSchema),
    defaultValues: {
      repairer: proposal?.repairer ?? '',
      work: proposal?.work ?? '',
      cost: proposal?.cost ?? '',
      signature: null,
    },
  });

  return (
    <DecisionForm decision="repair" title="Record repair" submitLabel="Sign off repair" form={form}>
      {proposal ? (
        <Banner message={`Filled in from ${proposal.sourceName}. Check it before you sign.`} />
      ) : null}
      <FormTextField
        control={form.control}
        name="repairer"
        label="Repaired by"
        placeholder="Workshop or mechanic"
        autoCapitalize="words"
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
      <FormTextField
        control={form.control}
        name="work"
        label="Work done"
        hint="The next driver reads this at pre-trip."
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      <FormTextField
        control={form.control}
        name="cost"
        label="Cost (optional)"
        suffix="AUD"
        inputMode="decimal"
      />
    </DecisionForm>
  );
}
