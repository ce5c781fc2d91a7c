import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useStopActions } from '../../../hooks/useStopActions';

/** Returns a function that records an arrival and resolves to whether it was stored. */
export function useArrive() {
  const { markArrived } = useStopActions();
  const runWithErrorDialog = useRunWithErrorDialog();
  return (stop) => runWithErrorDialog('Arrival not saved', () => markArrived(stop));
}
