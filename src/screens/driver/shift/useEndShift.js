import { useNavigation } from '@react-navigation/native';
import { useDevice } from '../../../context/DeviceContext';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useShiftActions } from '../../../hooks/useShiftActions';

/** Returns a function that closes the active shift and goes back to Home. */
export function useEndShift() {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { closeShift } = useShiftActions();
  const runWithErrorDialog = useRunWithErrorDialog();

  return async (details) => {
    if (!(await runWithErrorDialog('Shift not ended', () => closeShift(details)))) return;
    haptics.success();
    navigation.popTo('Tabs', { screen: 'Home' });
  };
}
