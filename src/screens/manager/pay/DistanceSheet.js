import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Banner, Button, FormTextField, Sheet } from '../../../components/ui';
import { payDistanceSchema } from '../../../domain/pay';
import { MAX_NOTE_LENGTH } from '../../../domain/validation';
import { useGuardedClose } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { usePayActions } from '../../../hooks/usePay';
import { formatWeekday, joinDetails } from '../../../utils/format';

export function DistanceSheet({ driver, dayKey, onClose }) {
  const { enterDistance } = usePayActions();
  const form = useForm({
    resolver: zodResolver(payDistanceSchema),
    defaultValues: { actualKm: '', note: '' },
  });
  const { isDirty } = form.formState;
  const { submit, errorMessage } = useFormSubmit(form, async (values) => {
    await enterDistance({ ...values, driverId: driver.id, date: dayKey });
    onClose();
  });

  const requestClose = useGuardedClose(isDirty, onClose);

  return (
    <Sheet
      isOpen
      title="Distance driven"
      subtitle={joinDetails(driver.name, formatWeekday(dayKey))}
      onClose={requestClose}
      footer={<Button label="Save distance" onPress={submit} />}
    >
      <FormTextField
        control={form.control}
        name="actualKm"
        label="Distance"
        hint="This day’s pay uses it instead of the odometer readings."
        suffix="km"
        inputMode="numeric"
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Reason"
        placeholder="Taken from the next morning’s odometer"
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
    </Sheet>
  );
}
