import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormDateField, FormTextField } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { buildNoteSchema, MAX_NOTE_LENGTH, signatureSchema } from '../../../domain/validation';
import { useNow } from '../../../hooks/useClock';
import { addDaysToKey, getDayKey } from '../../../utils/time';
import { DecisionForm } from './DecisionForm';

const DEFAULT_DEFERRAL_DAYS = 7;

const deferralSchema = z.object({
  deferredUntil: z.iso.date('Choose a date'),
  note: buildNoteSchema('Say why it can wait'),
  signature: signatureSchema,
});

export function DeferDefectScreen() {
  const todayKey = getDayKey(useNow(), useUser().timeZone);
  const form = useForm({
    resolver: zodResolver(deferralSchema),
    defaultValues: {
      deferredUntil: addDaysToKey(todayKey, DEFAULT_DEFERRAL_DAYS),
      note: '',
      signature: null,
    },
  });

  return (
    <DecisionForm
      decision="deferral"
      title="Defer the repair"
      submitLabel="Sign and defer"
      form={form}
    >
      <FormDateField
        control={form.control}
        name="deferredUntil"
        label="Repair by"
        hint="After this date the defect reopens and you get an alert."
        minimumDate={addDaysToKey(todayKey, 1)}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Why can it wait?"
        placeholder="Part on order, booked in with the next service"
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </DecisionForm>
  );
}
