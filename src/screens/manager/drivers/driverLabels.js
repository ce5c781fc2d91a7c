import { getExpiryStatus } from '../../../utils/compliance';
import { formatAge } from '../../../utils/format';
import { getDayKey, toEpochMs } from '../../../utils/time';

export function getShiftBadge(isOnShift) {
  return isOnShift
    ? { label: 'On shift', tone: 'success' }
    : { label: 'Off shift', tone: 'neutral' };
}

export function getLicenceStatus(driver, now) {
  return getExpiryStatus(driver.licenceExpiry, getDayKey(now, driver.timeZone));
}

export function describeLastSync({ lastSyncedAt }, now) {
  return lastSyncedAt ? `Synced ${formatAge(now - toEpochMs(lastSyncedAt))}` : 'Never synced';
}
