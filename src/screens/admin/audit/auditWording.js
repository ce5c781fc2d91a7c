const SUBJECTS = {
  users: { label: 'Users', icon: 'account-outline' },
  vehicles: { label: 'Vehicles', icon: 'truck-outline' },
  defects: { label: 'Defects', icon: 'car-wrench' },
  shifts: { label: 'Shifts', icon: 'calendar-outline' },
  alerts: { label: 'Alerts', icon: 'bell-outline' },
  checklists: { label: 'Checklists', icon: 'format-list-checks' },
  operators: { label: 'Settings', icon: 'office-building-cog-outline' },
};

const PREDICATES_BY_ACTION = {
  'alert.acknowledged': (title) => `acknowledged the alert “${title}”`,
  'alert.resolved': (title) => `resolved the alert “${title}”`,
  'checklist.published': (vehicleType) => `published a new ${vehicleType} checklist`,
  'defect.deferred': (defect) => `deferred the repair of ${defect}`,
  'defect.no_repair_needed': (defect) => `signed off ${defect} as needing no repair`,
  'defect.reopened': (defect) => `reopened the defect in ${defect}`,
  'defect.repaired': (defect) => `recorded the repair of ${defect}`,
  'defect.reported': (defect) => `reported a defect in ${defect}`,
  'operator.updated': () => 'changed the operator settings',
  'shift.closed': (name) => `closed ${name}’s shift`,
  'shift.planned': (name) => `planned a shift for ${name}`,
  'user.created': (name) => `added ${name}`,
  'user.deactivated': (name) => `deactivated ${name}`,
  'user.invitation_resent': (name) => `sent ${name} a new one-time password`,
  'user.reactivated': (name) => `reactivated ${name}`,
  'user.role_changed': (name) => `changed ${name}’s role`,
  'user.updated': (name) => `edited ${name}’s details`,
  'vehicle.archived': (rego) => `archived ${rego}`,
  'vehicle.odometer_corrected': (rego) => `corrected the odometer of ${rego}`,
  'vehicle.odometer_saved': (rego) => `saved an odometer reading for ${rego}`,
  'vehicle.registered': (rego) => `registered ${rego}`,
  'vehicle.restored': (rego) => `restored ${rego} from the archive`,
  'vehicle.serviced': (rego) => `recorded a service of ${rego}`,
  'vehicle.updated': (rego) => `edited the details of ${rego}`,
};

export const SUBJECT_OPTIONS = [
  { value: undefined, label: 'All' },
  ...Object.entries(SUBJECTS).map(([value, { label }]) => ({ value, label })),
];

export function getSubjectIcon(subjectTable) {
  return SUBJECTS[subjectTable]?.icon ?? 'history';
}

/** Turns "run_sheet.stop_moved" into "moved the stop of the run sheet". */
function buildGenericPredicate({ action, subjectLabel }) {
  const [subjectWords, changeWords = ['changed']] = action
    .split('.')
    .map((part) => part.split('_'));
  const verb = changeWords.at(-1);
  const part = changeWords.slice(0, -1).join(' ');
  const subject = `the ${subjectWords.join(' ')}${subjectLabel ? ` (${subjectLabel})` : ''}`;
  return part ? `${verb} the ${part} of ${subject}` : `${verb} ${subject}`;
}

/** "Grace Kelleher deactivated Tom Walker" */
export function describeAuditEntry(entry) {
  const buildPredicate = entry.subjectLabel && PREDICATES_BY_ACTION[entry.action];
  const predicate = buildPredicate
    ? buildPredicate(entry.subjectLabel)
    : buildGenericPredicate(entry);
  return `${entry.actor?.name ?? 'Haulbook'} ${predicate}`;
}
