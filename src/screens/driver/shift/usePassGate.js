import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useShiftActions } from '../../../hooks/useShiftActions';
import { formatList } from '../../../utils/format';
import { useOpenInspection } from '../inspection/useOpenInspection';

/** Returns a function that starts the shift or finishes the swap, or says what is missing. */
export function usePassGate({ overview, assignment }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { haptics } = useDevice();
  const { finishSwap, startShift } = useShiftActions();
  const openInspection = useOpenInspection({ overview, assignment });
  const runWithErrorDialog = useRunWithErrorDialog();

  async function explainRefusal({ status, blockedVehicles }) {
    const regos = formatList(blockedVehicles.map((vehicle) => vehicle.rego));
    haptics.warning();
    if (status === 'pre_trip_missing') {
      const isAccepted = await confirm({
        icon: 'clipboard-check-outline',
        title: 'Do your pre-trip inspection first',
        message: `Today’s pre-trip must clear ${regos} before you drive.`,
        confirmLabel: 'Start pre-trip',
        cancelLabel: 'Not now',
      });
      if (isAccepted) await openInspection('pre');
      return;
    }
    const isOutOfService = status === 'out_of_service';
    const isAccepted = await confirm({
      icon: isOutOfService ? 'alert-octagon-outline' : 'truck-outline',
      tone: isOutOfService ? 'danger' : 'primary',
      title: isOutOfService ? `Out of service: ${regos}` : 'Choose a vehicle first',
      message: isOutOfService
        ? 'You cannot drive it until a manager signs off the repair.'
        : 'You have no vehicle allocated right now.',
      confirmLabel: 'Choose a vehicle',
      cancelLabel: 'Not now',
    });
    if (isAccepted) navigation.navigate('ChooseVehicles', { kind: 'pre' });
  }

  return () =>
    runWithErrorDialog(assignment.swap ? 'Swap not saved' : 'Shift not started', async () => {
      const gate = await (assignment.swap ? finishSwap() : startShift());
      if (gate.status === 'ready') {
        haptics.success();
        navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
      } else {
        explainRefusal(gate);
      }
    });
}
