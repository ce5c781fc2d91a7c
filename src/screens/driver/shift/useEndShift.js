import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useShiftActions } from '../../../hooks/useShiftActions';
import { useOpenStopsWarning } from './useOpenStopsWarning';

/** Returns a function that closes the active shift and goes back to Home. Open stops prompt first. */
export function useEndShift() {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { closeShift } = useShiftActions();
  const runWithErrorDialog = useRunWithErrorDialog();
  const confirm = useConfirm();
  const openStopsWarning = useOpenStopsWarning();

  const confirmOpenStops = () =>
    confirm({
      title: openStopsWarning,
      message: 'The office will see what was not delivered.',
      tone: 'warning',
      icon: 'map-marker-path',
      confirmLabel: 'End shift anyway',
      cancelLabel: 'Keep working',
    });

  return async (details) => {
    if (openStopsWarning && !(await confirmOpenStops())) return;
    if (!(await runWithErrorDialog('Shift not ended', () => closeShift(details)))) return;
    haptics.success();
    navigation.popTo('Tabs', { screen: 'Home' });
  };
}
