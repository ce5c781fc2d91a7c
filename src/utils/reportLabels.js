export const REPORT_TYPES = {
  incident: {
    label: 'Incident',
    description: 'A crash, near miss, injury or spill',
    icon: 'alert-outline',
    tone: 'danger',
  },
  infringement: {
    label: 'Infringement',
    description: 'A fine or notice',
    icon: 'file-alert-outline',
    tone: 'warning',
  },
  damage: {
    label: 'Damage',
    description: 'To a vehicle, a load or property',
    icon: 'truck-alert-outline',
    tone: 'primary',
  },
};

export const REPORT_STATUS_BADGES = {
  open: { label: 'Open', tone: 'warning' },
  reviewed: { label: 'Reviewed', tone: 'primary' },
  closed: { label: 'Closed', tone: 'success', icon: 'check' },
};

const UNSENT_BADGES = {
  queued: { label: 'Not sent yet', tone: 'neutral' },
  failed: { label: 'Not accepted', tone: 'danger' },
};

export function getReportBadge({ status, deliveryStatus }) {
  return UNSENT_BADGES[deliveryStatus] ?? REPORT_STATUS_BADGES[status];
}
