import { toEpochMs } from '../utils/time';
import { isUnresolved } from './defect';

/** Returns a defect's reports and disputes, in order of arrival. */
export function listReports({ events }) {
  return events.filter(({ kind }) => kind === 'reported' || kind === 'disputed');
}

function findLastEvent(events, kinds) {
  return events.findLast(({ isStale, kind }) => !isStale && kinds.includes(kind)) ?? null;
}

/** Returns the event behind each of the three signatures. Reopening a defect voids the last two. */
export function getSignOffEvents(defect) {
  const { events, status } = defect;
  const reports = listReports(defect)
    .filter(({ isStale }) => !isStale)
    .sort((a, b) => toEpochMs(a.occurredAt) - toEpochMs(b.occurredAt));
  return {
    report: reports.at(-1),
    repair: isUnresolved(defect) ? null : findLastEvent(events, ['repaired', 'no_repair_needed']),
    confirmation: status === 'confirmed' ? findLastEvent(events, ['confirmed']) : null,
  };
}

/** Returns the date on which the deferral of a reopened minor defect ran out, or null. */
export function getLapsedDeferralDate({ events, severity, status }) {
  if (status !== 'open' || severity === 'major') return null;
  const decision = findLastEvent(events, ['deferred', 'repaired', 'no_repair_needed']);
  return decision?.deferredUntil ?? null;
}
