export const SCHEDULE_MESSAGES = {
  driver_inactive: 'That driver is deactivated. Choose another.',
  driver_overlap: 'That driver has another shift at that time.',
  licence_expired: 'That driver’s licence expires before the shift ends.',
  not_a_driver: 'That person is no longer a driver. Choose another.',
  rego_expired: 'That vehicle’s rego expires before the shift ends.',
  shift_not_planned: 'This shift has started or been cancelled, so it cannot be changed.',
  vehicle_not_on_shift: 'Someone has already changed this shift’s vehicles.',
  vehicle_out_of_service: 'That vehicle is out of service. Choose another.',
  vehicle_overlap: 'That vehicle is on another shift at that time.',
};
