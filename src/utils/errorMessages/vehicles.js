export const VEHICLES_MESSAGES = {
  telematics_id_taken: 'Another vehicle in your fleet has this telematics ID.',
  rego_taken: 'Another vehicle in your fleet has this rego.',
  vehicle_archived: 'This vehicle is archived. An admin can restore it.',
  vehicle_in_use: 'A driver is on shift with this vehicle. Archive it once the shift ends.',
  vehicle_type_locked: 'The type cannot change once a vehicle has inspections or shifts.',
  odometer_reason_required: 'This is lower than the latest reading. Say why.',
  odometer_required: 'Enter the odometer reading.',
  service_date_in_future: 'The service date cannot be in the future.',
};
