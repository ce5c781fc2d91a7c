import { useState } from 'react';
import { Banner } from '../../../components/ui';
import { useScheduledShift } from '../../../hooks/useSchedule';
import { getProblemBanner, getVehicleNoun } from '../schedule/scheduleLabels';
import { SwapVehicleSheet } from '../schedule/SwapVehicleSheet';

export function PlanProblems({ shift }) {
  const { problems = [], vehicles } = useScheduledShift(shift.id).data ?? {};
  const [swappedVehicle, setSwappedVehicle] = useState(null);

  function renderBanner(problem) {
    const vehicle = vehicles.find(({ id }) => id === problem.vehicleId);
    const action = vehicle && {
      label: `Swap ${getVehicleNoun(vehicle)}`,
      onPress: () => setSwappedVehicle(vehicle),
    };
    return <Banner key={problem.message} {...getProblemBanner(problem)} action={action} />;
  }

  return (
    <>
      {problems.map(renderBanner)}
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
