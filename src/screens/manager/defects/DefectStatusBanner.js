import { Banner } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { isUnresolved } from '../../../domain/defect';
import { getLapsedDeferralDate } from '../../../domain/defectHistory';
import { useNow } from '../../../hooks/useClock';
import { formatCount, formatDate, formatRecentTime } from '../../../utils/format';
import { describeRemainingHold } from './defectLabels';

function describeAffectedShifts({ affectedShifts: { length }, vehicle }) {
  if (length === 0) return '';
  const shifts = formatCount(length, 'planned shift needs', 'planned shifts need');
  return ` ${shifts} another ${vehicle.type === 'trailer' ? 'trailer' : 'truck'}.`;
}

function getBanner(defect, now, timeZone) {
  const { deferredUntil, outOfServiceSince, severity, status, vehicle } = defect;
  const lapsedDate = getLapsedDeferralDate(defect);
  if (outOfServiceSince) {
    const since = formatRecentTime(outOfServiceSince, now, timeZone);
    const message = `Out of service since ${since}.${describeAffectedShifts(defect)}`;
    return { tone: 'danger', icon: 'alert-octagon-outline', message };
  }
  if (status === 'confirmed') {
    return { tone: 'success', message: 'Closed. A driver has confirmed the sign-off.' };
  }
  if (defect.otherMajorDefects.length > 0) {
    return {
      tone: 'danger',
      icon: 'alert-octagon-outline',
      message: describeRemainingHold(defect),
    };
  }
  if (deferredUntil) {
    const message = `Deferred. Repair by ${formatDate(deferredUntil)}, or it reopens.`;
    return { tone: 'primary', icon: 'calendar-clock-outline', message };
  }
  if (lapsedDate) {
    return {
      tone: 'warning',
      message: `Overdue. It was deferred until ${formatDate(lapsedDate)}.`,
    };
  }
  if (isUnresolved(defect)) {
    return { tone: 'warning', message: `${vehicle.rego} can keep working, but needs fixing soon.` };
  }
  const outcome = severity === 'major' ? `${vehicle.rego} is back in service.` : 'Signed off.';
  return { tone: 'success', message: `${outcome} The next driver confirms it at pre-trip.` };
}

export function DefectStatusBanner({ defect }) {
  const { timeZone } = useUser();
  return <Banner {...getBanner(defect, useNow(), timeZone)} />;
}
