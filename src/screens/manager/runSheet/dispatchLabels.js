import { computeLateMinutes, listLoadDifferences } from '../../../domain/dispatch';
import { isStopCompleted } from '../../../domain/runSheet';
import { formatCount, formatMinutes, formatWeekday } from '../../../utils/format';
import { formatStopWindow } from '../../../utils/stopLabels';
import { getDayKey } from '../../../utils/time';

const ENDED_SHIFT_LABELS = { closed: 'Shift ended', cancelled: 'Shift cancelled' };

/** "12:30 – 1:30 pm", with the day in front when it is not the run-sheet's date. */
export function describeWindow(stop, runSheet, timeZone) {
  const times = formatStopWindow(stop, timeZone);
  if (!times) return null;
  const dayKey = getDayKey(stop.windowStart ?? stop.windowEnd, timeZone);
  return dayKey === runSheet.date ? times : `${formatWeekday(dayKey)}, ${times}`;
}

/** Returns the Pill props of everything about a stop that a manager should notice. */
export function listStopBadges(stop, runSheet, nowMs) {
  const lateMinutes = computeLateMinutes(stop, runSheet, nowMs);
  const lateness = `${formatMinutes(lateMinutes)} ${stop.status === 'pending' ? 'overdue' : 'late'}`;
  const warnings = [
    lateMinutes > 0 && { label: lateness, icon: 'clock-alert-outline' },
    listLoadDifferences(stop).length > 0 && { label: 'Load differs', icon: 'scale-unbalanced' },
    stop.removedAt && { label: 'Done after removal', icon: 'flag-outline' },
    stop.lat === null &&
      !isStopCompleted(stop) && { label: 'No map position', icon: 'map-marker-off-outline' },
  ];
  return warnings.filter(Boolean).map((badge) => ({ ...badge, tone: 'warning' }));
}

/** "At Hume Produce Markets", "Next: Highlands Rural", "All stops done" */
export function describeCurrentStop({ progress, shiftStatus }) {
  const { currentStop, stopCount, completedCount } = progress;
  if (!currentStop) return 'All stops done';
  if (shiftStatus in ENDED_SHIFT_LABELS) {
    const remainder = formatCount(stopCount - completedCount, 'stop');
    return `${ENDED_SHIFT_LABELS[shiftStatus]}, ${remainder} not done`;
  }
  if (currentStop.status === 'arrived') return `At ${currentStop.siteName}`;
  return `${completedCount === 0 ? 'First' : 'Next'}: ${currentStop.siteName}`;
}
