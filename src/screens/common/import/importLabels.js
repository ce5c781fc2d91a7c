export const IMPORT_KINDS = {
  vehicles: {
    noun: 'vehicle',
    icon: 'truck-outline',
    headline: 'Add your whole fleet at once',
    requiredColumns: ['Rego', 'Type', 'Make', 'Model'],
    optionalColumns: 'odometer, rego state and expiry, size, mass, next service and telematics ID',
    advice: 'Type is Rigid, Prime mover or Trailer.',
    outcome: 'They are ready to put on a shift.',
  },
  users: {
    noun: 'user',
    icon: 'account-multiple-outline',
    headline: 'Invite your whole team at once',
    requiredColumns: ['Name', 'E-mail'],
    optionalColumns: 'role, phone, licence number and expiry, and time zone',
    advice: 'A user with no role is a driver. Invitations go out when you import.',
    outcome: 'Each new user gets an e-mail with a one-time password.',
  },
  stops: {
    noun: 'stop',
    icon: 'map-marker-multiple-outline',
    headline: 'Fill many run-sheets at once',
    requiredColumns: ['Date', 'Rego or Driver', 'Site', 'Address'],
    optionalColumns: 'window, phone, consignment, items, weight, instructions and position',
    advice: 'Plan the shifts first. The date and the truck or driver pick the shift.',
    outcome: 'They are on the run-sheets, in the order of your file.',
  },
};

export const ROW_STATUSES = {
  invalid: { label: 'To fix', tone: 'danger' },
  new: { label: 'New', tone: 'success' },
  existing: { label: 'Already in', tone: 'neutral' },
};
