import thresholds from '../domain/complianceThresholds.json';
import { formatCount, formatDate, formatKm } from './format';
import { countDaysBetween } from './time';

/** Describes a licence or rego. needsAction is true from the first expiry alert. */
export function getExpiryStatus(expiryKey, todayKey) {
  if (!expiryKey) return { label: 'Not recorded', tone: 'neutral', needsAction: false };
  const daysLeft = countDaysBetween(todayKey, expiryKey);
  if (daysLeft < 0) return { label: 'Expired', tone: 'danger', needsAction: true };
  if (daysLeft === 0) return { label: 'Expires today', tone: 'danger', needsAction: true };
  if (daysLeft > thresholds.firstExpiryNoticeDays)
    return { label: 'Valid', tone: 'success', needsAction: false };
  return { label: `${formatCount(daysLeft, 'day')} left`, tone: 'warning', needsAction: true };
}

export function getServiceStatus({ odometerKm, nextServiceKm, nextServiceDate }, todayKey) {
  if (nextServiceKm === null && nextServiceDate === null) {
    return { label: 'Not set', tone: 'neutral', needsAction: false };
  }
  const kmLeft = nextServiceKm === null ? Infinity : nextServiceKm - odometerKm;
  const daysLeft = nextServiceDate ? countDaysBetween(todayKey, nextServiceDate) : Infinity;
  if (kmLeft < 0 || daysLeft < 0) return { label: 'Overdue', tone: 'danger', needsAction: true };
  return kmLeft <= thresholds.serviceDueDistanceKm || daysLeft <= thresholds.serviceDueDays
    ? { label: 'Due', tone: 'warning', needsAction: true }
    : { label: 'On track', tone: 'success', needsAction: false };
}

/** "120,000 km or 6 Feb 2027", or null when neither is set. */
export function formatServiceLimits(distanceKm, dayKey) {
  const limits = [distanceKm !== null && formatKm(distanceKm), dayKey && formatDate(dayKey)];
  return limits.filter(Boolean).join(' or ') || null;
}
