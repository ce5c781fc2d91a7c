import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { OdometerField } from '../../../components/OdometerField';
import { Banner, Button, FormTextField, Sheet } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { odometerSchema } from '../../../domain/validation';
import { buildOdometerUpdateSchema } from '../../../domain/vehicleForms';
import { useConfirmOdometer } from '../../../hooks/useConfirmOdometer';
import { useGuardedClose } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useVehicleActions } from '../../../hooks/useVehicles';

export function OdometerSheet({ vehicle, onClose }) {
  const { toast } = useDevice();
  const { saveOdometer } = useVehicleActions();
  const confirmOdometer = useConfirmOdometer();
  const form = useForm({
    resolver: zodResolver(buildOdometerUpdateSchema(vehicle)),
    defaultValues: { odometerKm: '', reason: '' },
  });
  const { control } = form;
  const { errors, isDirty, isSubmitted } = form.formState;
  const typedKm = odometerSchema.safeParse(useWatch({ control, name: 'odometerKm' })).data;
  // Every reading is lower while it is being typed, so the reason waits for the first save.
  const isCorrection = Boolean(errors.reason) || (isSubmitted && typedKm < vehicle.odometerKm);

  async function submitCorrection({ odometerKm, reason }) {
    const isLower = odometerKm < vehicle.odometerKm;
    if (!isLower && !(await confirmOdometer({ readingKm: odometerKm, vehicle }))) return;
    await saveOdometer(vehicle.id, { odometerKm, reason });
    toast.show(isLower ? 'Odometer corrected' : 'Odometer saved');
    onClose();
  }

  const requestClose = useGuardedClose(isDirty, onClose);

  const { submit, errorMessage } = useFormSubmit(form, submitCorrection, {
    odometer_reason_required: 'reason',
  });

  return (
    <Sheet
      isOpen
      onClose={requestClose}
      title="Update odometer"
      footer={
        <Button label={isCorrection ? 'Save correction' : 'Save odometer'} onPress={submit} />
      }
    >
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <OdometerField control={control} vehicle={vehicle} onSubmitEditing={submit} />
      {isCorrection ? (
        <FormTextField
          control={control}
          name="reason"
          label="Reason for the correction"
          hint="It goes in the audit log with your name."
          multiline
        />
      ) : null}
    </Sheet>
  );
}
