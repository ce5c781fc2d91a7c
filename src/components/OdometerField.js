import { formatKm } from '../utils/format';
import { FormTextField } from './ui';

/** A form field for odometerSchema. It shows the last reading instead of prefilling it. */
export function OdometerField({ vehicle, label = 'Odometer', ...fieldProps }) {
  return (
    <FormTextField
      name="odometerKm"
      label={label}
      hint={`Last reading for ${vehicle.rego}: ${formatKm(vehicle.odometerKm)}`}
      suffix="km"
      inputMode="numeric"
      returnKeyType="done"
      maxLength={9}
      {...fieldProps}
    />
  );
}
