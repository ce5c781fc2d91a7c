function getVehicleTitle({ hasVehicle, hasPoweredVehicle }) {
  if (hasPoweredVehicle) return 'Add a vehicle';
  return hasVehicle ? 'Add a truck to tow your trailer' : 'No vehicles yet – add one in Admin';
}

/** An action opens an admin's screen; managerMessage replaces it for a manager. */
export function listSetupSteps(progress) {
  return [
    {
      key: 'vehicle',
      isDone: progress.hasPoweredVehicle,
      icon: 'truck-outline',
      title: getVehicleTitle(progress),
      message: 'Have its rego and odometer reading ready.',
      managerMessage: 'Only an admin can add vehicles. Ask yours to add a truck.',
      action: { label: 'Add a vehicle', routeName: 'VehicleForm' },
      importKind: 'vehicles',
    },
    {
      key: 'driver',
      isDone: progress.hasDriver,
      icon: 'account-plus-outline',
      title: 'Add a driver',
      message: 'Haulbook e-mails them a one-time password.',
      managerMessage: 'Only an admin can issue logins. Ask yours to add a driver.',
      action: { label: 'Add a driver', routeName: 'UserForm', params: { role: 'driver' } },
      importKind: 'users',
    },
    {
      key: 'officePhone',
      isDone: progress.hasOfficePhone,
      icon: 'phone-outline',
      title: 'Add the office phone',
      message: 'Drivers can then call you in one tap when a truck is out of service.',
      managerMessage: 'Ask your admin to add it, so that drivers can call you in one tap.',
      action: { label: 'Add the office phone', routeName: 'OperatorSettings' },
    },
    {
      key: 'inspection',
      isDone: progress.hasInspection,
      icon: 'draw-pen',
      title: 'A driver signs the first pre-trip',
      message: progress.hasSignedInDriver
        ? 'Ask your driver to open Inspect, choose the truck and sign. It shows here straight away.'
        : 'Your driver has not signed in yet. Their one-time password is in their e-mail.',
      action: progress.hasSignedInDriver ? null : { label: 'See users', routeName: 'Users' },
    },
  ];
}
