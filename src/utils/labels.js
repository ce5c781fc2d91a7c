export const VEHICLE_TYPE_LABELS = {
  rigid: 'Rigid truck',
  prime_mover: 'Prime mover',
  trailer: 'Trailer',
};

export const VEHICLE_STATUS_BADGES = {
  available: { label: 'Available', tone: 'success' },
  in_use: { label: 'In use', tone: 'primary' },
  out_of_service: { label: 'Out of service', tone: 'danger' },
};

export const ROLE_LABELS = { driver: 'Driver', manager: 'Manager', admin: 'Admin' };

export const INSPECTION_KIND_LABELS = { pre: 'Pre-trip', post: 'Post-trip' };

export const INSPECTION_DECLARATIONS = {
  pre: 'I did this inspection myself, this record is true, and I am fit to drive.',
  post: 'I did this inspection myself and this record is true.',
};

export const INSPECTION_RESULT_BADGES = {
  clear: { label: 'Clear', tone: 'success', icon: 'check' },
  minor: { label: 'Minor', tone: 'warning' },
  major: { label: 'Major', tone: 'danger' },
};

export const INSPECTION_FLAG_LABELS = {
  very_quick: 'Very quick',
  critical_item_skipped: 'Key item N/A',
  library_photo: 'Library photo',
  clock_wrong: 'Phone clock wrong',
};

export const INSPECTION_RESULT_MESSAGES = {
  clear: 'No defects found',
  minor: 'Minor defect: safe to drive, needs fixing soon',
  major: 'Major defect: not safe to drive when inspected',
};

export const REPAIR_OUTCOME_BADGES = {
  confirmed: { label: 'Fixed', tone: 'success', icon: 'check' },
  disputed: { label: 'Not fixed', tone: 'danger' },
};

export const DEFECT_SEVERITY_BADGES = {
  minor: { label: 'Minor', tone: 'warning' },
  major: { label: 'Major', tone: 'danger' },
};

const DEFECT_STATUS_BADGES = {
  deferred: { label: 'Deferred', tone: 'neutral' },
  repaired: { label: 'Repaired', tone: 'primary' },
  no_repair_needed: { label: 'No repair', tone: 'primary' },
  confirmed: { label: 'Confirmed', tone: 'success', icon: 'check' },
};

/** An open defect shows its severity, and any other its status. */
export function getDefectBadge({ severity, status }) {
  return DEFECT_STATUS_BADGES[status] ?? DEFECT_SEVERITY_BADGES[severity];
}

export function getItemResultBadge({ result, severity }) {
  if (result === 'defect') return DEFECT_SEVERITY_BADGES[severity];
  return result === 'pass'
    ? { label: 'Pass', tone: 'success', icon: 'check' }
    : { label: 'N/A', tone: 'neutral' };
}

export const ALERT_SEVERITY_BADGES = {
  info: { label: 'Info', tone: 'primary' },
  warn: { label: 'Warning', tone: 'warning' },
  critical: { label: 'Critical', tone: 'danger' },
};

export const ALERT_KINDS = {
  defect: { label: 'Defects', icon: 'car-wrench' },
  fatigue: { label: 'Fatigue', icon: 'timer-outline' },
  licence: { label: 'Licence', icon: 'card-account-details-outline' },
  service: { label: 'Service', icon: 'wrench-clock-outline' },
  rego: { label: 'Rego', icon: 'file-certificate-outline' },
  shift: { label: 'Shifts', icon: 'calendar-alert-outline' },
  report: { label: 'Reports', icon: 'alert-outline' },
  camera: { label: 'Cameras', icon: 'cctv' },
  sync: { label: 'Records', icon: 'cloud-alert-outline' },
};

const CHECKLIST_ITEM_ICONS = {
  brakes: 'car-brake-alert',
  lights: 'car-light-high',
  tyres: 'tire',
  load_restraint: 'package-variant-closed',
  fluids: 'water-outline',
  mirrors: 'mirror-rectangle',
  coupling: 'link-variant',
};

/** Admins can add items, which have no icon of their own. */
export function getChecklistItemIcon(code) {
  return CHECKLIST_ITEM_ICONS[code] ?? 'clipboard-check-outline';
}

/** "Kenworth T610", or the type when no make is recorded. */
export function describeVehicle({ make, model, type }) {
  return [make, model].filter(Boolean).join(' ') || VEHICLE_TYPE_LABELS[type];
}
