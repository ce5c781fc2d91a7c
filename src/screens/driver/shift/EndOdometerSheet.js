import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { OdometerField } from '../../../components/OdometerField';
import { Button, Sheet } from '../../../components/ui';
import { odometerSchema } from '../../../domain/validation';
import { useConfirmOdometer } from '../../../hooks/useConfirmOdometer';

const endOdometerSchema = z.object({ odometerKm: odometerSchema });

/** Asks for the last reading of the truck that a swap leaves behind. */
export function EndOdometerSheet({ vehicle, onSave, onClose }) {
  const confirmOdometer = useConfirmOdometer();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(endOdometerSchema),
    defaultValues: { odometerKm: '' },
  });

  const submit = handleSubmit(async ({ odometerKm }) => {
    if (await confirmOdometer({ readingKm: odometerKm, vehicle })) await onSave(odometerKm);
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`Leaving ${vehicle.rego}`}
      footer={<Button label="Continue to pre-trip" onPress={submit} />}
    >
      <OdometerField
        control={control}
        vehicle={vehicle}
        label="End odometer"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
