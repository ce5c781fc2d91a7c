import { formatList } from '../../../utils/format';

export const DEFECT_EVENT_BADGES = {
  reported: { label: 'Reported', icon: 'alert-outline', tone: 'warning' },
  disputed: { label: 'Repair disputed', icon: 'alert-circle-outline', tone: 'danger' },
  deferred: { label: 'Deferred', icon: 'calendar-clock-outline', tone: 'neutral' },
  repaired: { label: 'Repaired', icon: 'wrench-outline', tone: 'primary' },
  no_repair_needed: { label: 'No repair needed', icon: 'magnify', tone: 'primary' },
  confirmed: { label: 'Confirmed', icon: 'account-check-outline', tone: 'success' },
};

export function getDefectTitle({ itemLabel }) {
  return `${itemLabel} defect`;
}

/** Says which other major defects keep the vehicle out of service. */
export function describeRemainingHold({ otherMajorDefects, vehicle }) {
  const labels = formatList(otherMajorDefects.map(({ itemLabel }) => itemLabel));
  const subject = otherMajorDefects.length === 1 ? 'defect is' : 'defects are';
  return `${vehicle.rego} stays out of service until its ${labels} ${subject} signed off.`;
}
