import { useState } from 'react';
import { ReorderRow } from '../../../components/ReorderRow';
import { Button, ListCard, Sheet } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { orderStops } from '../../../domain/dispatch';
import { useGuardedClose } from '../../../hooks/useDiscardGuard';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useRunSheetActions } from '../../../hooks/useManagerRunSheets';

export function ReorderStopsSheet({ runSheet, onClose }) {
  const { toast } = useDevice();
  const { reorderStops } = useRunSheetActions();
  const runWithErrorDialog = useRunWithErrorDialog();
  const [draftStopIds, setDraftStopIds] = useState([]);
  const stops = orderStops(runSheet.stops, draftStopIds);
  const stopIds = stops.map(({ id }) => id);
  const isDirty = runSheet.stops.some(({ id }, index) => id !== stopIds[index]);

  function moveStop(stopId, toIndex) {
    const movedIds = stopIds.filter((id) => id !== stopId);
    movedIds.splice(toIndex, 0, stopId);
    setDraftStopIds(movedIds);
  }

  async function saveOrder() {
    const isSaved = await runWithErrorDialog('Could not save the order', () =>
      reorderStops(runSheet.shiftId, stopIds),
    );
    if (!isSaved) return;
    toast.show('Order saved');
    onClose();
  }

  const requestClose = useGuardedClose(isDirty, onClose);

  return (
    <Sheet
      isOpen
      onClose={requestClose}
      title="Reorder stops"
      subtitle="The driver sees the new order once you save it."
      footer={<Button label="Save order" onPress={saveOrder} />}
    >
      <ListCard>
        {stops.map((stop, index) => (
          <ReorderRow
            key={stop.id}
            label={stop.siteName}
            index={index}
            itemCount={stops.length}
            onMove={(toIndex) => moveStop(stop.id, toIndex)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
