import { useMemo } from 'react';
import { SelectField } from '../../components/ui';
import { joinDetails } from '../../utils/format';
import { describeVehicle } from '../../utils/labels';

/** Offers the whole fleet, the driver's own vehicles first. */
export function VehicleSelectField({ fleetVehicles, ownVehicles, vehicle, onChange, error }) {
  const ownIdList = ownVehicles.map(({ id }) => id).join();
  // Memoised, because the form re-renders at each keystroke and a fleet can have a thousand.
  const options = useMemo(() => {
    const own = ownIdList
      .split(',')
      .flatMap((id) => fleetVehicles.find((each) => each.id === id) ?? []);
    return [...new Set([...own, ...fleetVehicles])].map((option) => ({
      value: option.id,
      label: joinDetails(option.rego, describeVehicle(option)),
    }));
  }, [fleetVehicles, ownIdList]);

  return (
    <SelectField
      label="Vehicle"
      placeholder="Choose a vehicle"
      value={vehicle?.id ?? null}
      options={options}
      onChange={onChange}
      error={error}
    />
  );
}
