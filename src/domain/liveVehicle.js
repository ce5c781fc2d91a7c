import { MINUTE_MS, toEpochMs } from '../utils/time';
import { getMinutesUntil } from './fatigue/driverFatigue';
import { WARNING_MINUTES } from './fatigue/rules';
import { includesSearch } from './search';
import { isOutOfService } from './vehicle';

const STALE_PING_AGE_MS = 10 * MINUTE_MS;

/** The countdown escalates between the server's updates; it never lowers the server's severity. */
function getFatigueSeverity(fatigue, minutesUntilRest) {
  if (minutesUntilRest === null || fatigue.severity === 'critical') {
    return fatigue?.severity ?? null;
  }
  if (minutesUntilRest <= 0) return 'critical';
  return minutesUntilRest <= WARNING_MINUTES ? 'warn' : fatigue.severity;
}

/** Returns the one status that the marker shows: the most urgent that applies. */
function getStatus({ vehicle, position, driver, fatigue }, { fatigueSeverity, isStale }) {
  if (isOutOfService(vehicle)) return 'out_of_service';
  if (fatigueSeverity === 'critical') return 'fatigue_critical';
  if (fatigueSeverity === 'warn') return 'fatigue_warn';
  if (!position) return 'no_position';
  if (isStale) return 'stale';
  return driver ? (fatigue?.activity ?? 'work') : 'parked';
}

/** Adds what depends on the time to an item of GET /vehicles/live. */
export function deriveLiveState(item, now) {
  const { vehicle, position, fatigue } = item;
  const pingAgeMs = position ? Math.max(0, now - toEpochMs(position.capturedAt)) : null;
  const isStale = pingAgeMs !== null && pingAgeMs > STALE_PING_AGE_MS;
  const minutesUntilRest = fatigue?.restDueAt ? getMinutesUntil(fatigue.restDueAt, now) : null;
  const fatigueSeverity = getFatigueSeverity(fatigue, minutesUntilRest);
  const status = getStatus(item, { fatigueSeverity, isStale });
  return { ...item, id: vehicle.id, pingAgeMs, isStale, minutesUntilRest, fatigueSeverity, status };
}

/** Filters by rego, trailer rego or driver's name. */
export function searchLiveVehicles(liveVehicles, search) {
  if (!search) return liveVehicles;
  return liveVehicles.filter(({ vehicle, trailerRegos, driver }) =>
    includesSearch([vehicle.rego, ...trailerRegos, driver?.name], search),
  );
}
