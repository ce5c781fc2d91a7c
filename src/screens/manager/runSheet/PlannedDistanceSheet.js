import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Banner, Button, FormTextField, Sheet, Text } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { plannedDistanceSchema } from '../../../domain/planningForms';
import { useGuardedClose } from '../../../hooks/useDiscardGuard';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useRunSheetActions } from '../../../hooks/useManagerRunSheets';

export function PlannedDistanceSheet({ runSheet, onClose }) {
  const { toast } = useDevice();
  const { calculatePlannedKm, savePlannedKm } = useRunSheetActions();
  const runWithErrorDialog = useRunWithErrorDialog();
  const form = useForm({
    resolver: zodResolver(plannedDistanceSchema),
    defaultValues: { plannedKm: String(runSheet.plannedKm ?? '') },
  });
  const { isDirty } = form.formState;

  const { submit, errorMessage } = useFormSubmit(form, async ({ plannedKm }) => {
    // Saving a route's figure unchanged would mark it as typed, and keep it when the stops change.
    if (plannedKm !== runSheet.plannedKm) await savePlannedKm(runSheet.shiftId, plannedKm);
    toast.show('Planned distance saved');
    onClose();
  });

  async function calculateFromRoute() {
    const isSaved = await runWithErrorDialog('Could not work out the route', () =>
      calculatePlannedKm(runSheet.shiftId),
    );
    if (!isSaved) return;
    toast.show('Planned distance set from the truck route');
    onClose();
  }

  const requestClose = useGuardedClose(isDirty, onClose);

  return (
    <Sheet
      isOpen
      onClose={requestClose}
      title="Planned distance"
      subtitle="Pay compares it with the odometer readings."
      footer={<Button label="Save distance" onPress={submit} />}
    >
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <FormTextField
        control={form.control}
        name="plannedKm"
        label="Kilometres"
        hint="Leave it blank if you do not know."
        suffix="km"
        inputMode="decimal"
        onSubmitEditing={submit}
      />
      {runSheet.stops.length > 0 ? (
        <>
          <Button
            label="Use the truck route"
            icon="map-marker-path"
            variant="secondary"
            size="small"
            onPress={calculateFromRoute}
          />
          <Text variant="meta" color="secondary">
            The route runs from the depot through the stops in order, and back to the depot.
          </Text>
        </>
      ) : null}
    </Sheet>
  );
}
