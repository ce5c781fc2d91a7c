const SUBJECTS = {
  users: { label: 'Users', icon: 'account-outline' },
  vehicles: { label: 'Vehicles', icon: 'truck-outline' },
  defects: { label: 'Defects', icon: 'car-wrench' },
  shifts: { label: 'Shifts', icon: 'calendar-outline' },
  alerts: { label: 'Alerts', icon: 'bell-outline' },
  stops: { label: 'Stops', icon: 'map-marker-outline' },
  reports: { label: 'Reports', icon: 'alert-outline' },
  pay_approvals: { label: 'Pay approvals', icon: 'cash-check' },
  pay_rates: { label: 'Pay rates', icon: 'cash-multiple' },
  evidence_exports: { label: 'Exports', icon: 'shield-check-outline' },
  integrations: { label: 'Integrations', icon: 'connection' },
  checklists: { label: 'Checklists', icon: 'format-list-checks' },
  operators: { label: 'Settings', icon: 'office-building-cog-outline' },
};

const UNFILTERED_SUBJECT_ICONS = {
  pay_distances: 'map-marker-distance',
  pay_flags: 'flag-outline',
  sites: 'warehouse',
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
  'evidence_export.downloaded': (dates) => `downloaded the evidence export for ${dates}`,
  'evidence_export.requested': (dates) => `requested an evidence export for ${dates}`,
  'integration.created': (name) => `added the integration ${name}`,
  'integration.key_issued': (name) => `issued an API key for ${name}`,
  'integration.key_revoked': (name) => `revoked the API key of ${name}`,
  'integration.removed': (name) => `removed the integration ${name}`,
  'integration.updated': (name) => `changed the integration ${name}`,
  'operator.updated': () => 'changed the operator settings',
  'pay.approved': (name) => `approved ${name}’s pay`,
  'pay.distance_entered': (name) => `entered a distance for ${name}`,
  'pay.flagged': (name) => `flagged ${name}’s pay`,
  'pay.reapproved': (name) => `re-approved ${name}’s pay`,
  'pay_rate.added': (name) => `added a pay rate for ${name}`,
  'pay_rate.deleted': (name) => `deleted a pay rate for ${name}`,
  'pay_rate.updated': (name) => `edited a pay rate for ${name}`,
  'report.closed': (name) => `closed ${name}’s report`,
  'report.reviewed': (name) => `reviewed ${name}’s report`,
  'run_sheet.distance_set': (name) => `set the planned distance of ${name}’s run-sheet`,
  'run_sheet.reordered': (name) => `reordered ${name}’s run-sheet`,
  'shift.cancelled': (name) => `cancelled ${name}’s shift`,
  'shift.closed': (name) => `closed ${name}’s shift`,
  'shift.planned': (name) => `planned a shift for ${name}`,
  'shift.reassigned': (name) => `reassigned a shift to ${name}`,
  'shift.updated': (name) => `changed ${name}’s shift`,
  'shift.vehicle_swapped': (name) => `swapped a vehicle on ${name}’s shift`,
  'site.deleted': (name) => `deleted the site ${name}`,
  'site.saved': (name) => `saved the site ${name}`,
  'stop.added': (name) => `added a stop at ${name}`,
  'stop.removed': (name) => `removed the stop at ${name}`,
  'stop.updated': (name) => `edited the stop at ${name}`,
  'user.created': (name) => `added ${name}`,
  'user.deactivated': (name) => `deactivated ${name}`,
  'user.deleted': () => 'deleted their own account',
  'user.invitation_resent': (name) => `sent ${name} a new one-time password`,
  'user.reactivated': (name) => `reactivated ${name}`,
  'user.role_changed': (name) => `changed ${name}’s role`,
  'user.updated': (name) => `edited ${name}’s details`,
  'vehicle.archived': (rego) => `archived ${rego}`,
  'vehicle.odometer_corrected': (rego) => `corrected the odometer of ${rego}`,
  'vehicle.odometer_saved': (rego) => `saved an odometer reading for ${rego}`,
  'vehicle.registered': (rego) => `registered ${rego}`,
  'vehicle.restored': (rego) => `restored ${rego} from the archive`,
  'vehicle.service_corrected': (rego) => `corrected a service record of ${rego}`,
  'vehicle.service_removed': (rego) => `removed a service record of ${rego}`,
  'vehicle.serviced': (rego) => `recorded a service of ${rego}`,
  'vehicle.updated': (rego) => `edited the details of ${rego}`,
};

export const SUBJECT_OPTIONS = [
  { value: undefined, label: 'All' },
  ...Object.entries(SUBJECTS).map(([value, { label }]) => ({ value, label })),
];

export function getSubjectIcon(subjectTable) {
  return SUBJECTS[subjectTable]?.icon ?? UNFILTERED_SUBJECT_ICONS[subjectTable] ?? 'history';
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
