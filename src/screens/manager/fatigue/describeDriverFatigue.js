import { getMinutesUntil } from '../../../domain/fatigue/driverFatigue';
import { WARNING_MINUTES } from '../../../domain/fatigue/rules';
import { formatRestDueTitle } from '../../../utils/fatigueAlerts';
import { formatDueTime, RULE_NAMES } from '../../../utils/fatigueLabels';
import { formatAge, formatMinutes } from '../../../utils/format';
import { toEpochMs } from '../../../utils/time';

/** Counts down from the state's instants, so that it stays right between the server's updates. */
export function describeDriverFatigue({ state, timeZone }, now) {
  if (!state) return { headline: 'No diary entries yet', tone: 'neutral' };
  const rule = RULE_NAMES[state.rule];
  if (state.restDueAt) {
    const minutes = getMinutesUntil(state.restDueAt, now);
    if (minutes < 0) {
      return { headline: `Rest overdue by ${formatMinutes(-minutes)}`, tone: 'danger', rule };
    }
    if (minutes === 0) return { headline: 'Rest due now', tone: 'danger', rule };
    const tone = minutes <= WARNING_MINUTES ? 'warning' : 'primary';
    return { headline: formatRestDueTitle(minutes), tone, rule };
  }
  if (state.workAllowedAt && toEpochMs(state.workAllowedAt) > now) {
    const time = formatDueTime(state.workAllowedAt, now, timeZone);
    return { headline: `Must rest until ${time}`, tone: 'primary', rule };
  }
  return { headline: 'Able to work', tone: 'neutral' };
}

export function describeLastSync({ lastSyncedAt }, now) {
  return lastSyncedAt ? `Synced ${formatAge(now - toEpochMs(lastSyncedAt))}` : 'Never synced';
}
