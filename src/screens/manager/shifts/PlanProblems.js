import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner } from '../../../components/ui';
import { isDriverProblem } from '../../../domain/schedule';
import { useScheduledShift } from '../../../hooks/useSchedule';
import { getProblemBanner, getVehicleNoun } from '../schedule/scheduleLabels';
import { SwapVehicleSheet } from '../schedule/SwapVehicleSheet';

export function PlanProblems({ shift }) {
  const navigation = useNavigation();
  const { problems = [], vehicles } = useScheduledShift(shift.id).data ?? {};
  const [swappedVehicle, setSwappedVehicle] = useState(null);

  function getAction(problem) {
    if (isDriverProblem(problem)) {
      const params = { shiftId: shift.id, pickerKind: 'driver' };
      return { label: 'Swap driver', onPress: () => navigation.navigate('ShiftForm', params) };
    }
    const vehicle = vehicles.find(({ id }) => id === problem.vehicleId);
    return (
      vehicle && {
        label: `Swap ${getVehicleNoun(vehicle)}`,
        onPress: () => setSwappedVehicle(vehicle),
      }
    );
  }

  return (
    <>
      {problems.map((problem) => (
        <Banner key={problem.message} {...getProblemBanner(problem)} action={getAction(problem)} />
      ))}
      {swappedVehicle ? (
        <SwapVehicleSheet
          shift={shift}
          vehicle={swappedVehicle}
          onClose={() => setSwappedVehicle(null)}
        />
      ) : null}
    </>
  );
}
