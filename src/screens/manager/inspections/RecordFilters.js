import { useState } from 'react';
import { ClearableFilter } from '../../../components/Filters';
import { DriverPicker } from '../../../components/pickers/DriverPicker';
import { VehiclePicker } from '../../../components/pickers/VehiclePicker';
import { useVehicle } from '../../../hooks/useVehicles';

function SelectedVehicleChip({ vehicleId, onClear }) {
  const label = useVehicle(vehicleId).data?.rego ?? 'One vehicle';
  return <ClearableFilter selectedLabel={label} onClear={onClear} />;
}

export function VehicleFilter({ vehicleId, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {vehicleId ? (
        <SelectedVehicleChip vehicleId={vehicleId} onClear={() => onChange(undefined)} />
      ) : (
        <ClearableFilter label="Vehicle" onOpen={() => setIsOpen(true)} />
      )}
      <VehiclePicker
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={({ id }) => onChange(id)}
      />
    </>
  );
}

/** knownDrivers supplies the name of a driverId that was not picked here. */
export function DriverFilter({ driverId, knownDrivers, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const [pickedDriver, setPickedDriver] = useState(null);
  const driver = [pickedDriver, ...knownDrivers].find((known) => known?.id === driverId);

  function selectDriver(selectedDriver) {
    setPickedDriver(selectedDriver);
    onChange(selectedDriver.id);
  }

  return (
    <>
      <ClearableFilter
        label="Driver"
        selectedLabel={driverId && (driver?.name ?? 'One driver')}
        onOpen={() => setIsOpen(true)}
        onClear={() => onChange(undefined)}
      />
      <DriverPicker isOpen={isOpen} onClose={() => setIsOpen(false)} onSelect={selectDriver} />
    </>
  );
}
