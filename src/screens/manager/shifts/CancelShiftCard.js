import { ListCard, ListRow, useConfirm } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useScheduleActions } from '../../../hooks/useSchedule';

export function CancelShiftCard({ shift }) {
  const { toast } = useDevice();
  const confirm = useConfirm();
  const runWithErrorDialog = useRunWithErrorDialog();
  const { cancelShift } = useScheduleActions();

  async function confirmAndCancel() {
    const isConfirmed = await confirm({
      icon: 'calendar-remove-outline',
      tone: 'danger',
      title: 'Cancel this shift?',
      message: `It comes off ${shift.driver.name}’s phone with its run-sheet, and frees its vehicles.`,
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep shift',
    });
    if (!isConfirmed) return;
    await runWithErrorDialog('The shift was not cancelled', async () => {
      await cancelShift(shift.id);
      toast.show('Shift cancelled');
    });
  }

  return (
    <ListCard>
      <ListRow
        icon="calendar-remove-outline"
        tone="danger"
        title="Cancel shift"
        aria-label="Cancel shift"
        onPress={confirmAndCancel}
      />
    </ListCard>
  );
}
