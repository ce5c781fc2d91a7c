import { getExpiryStatus } from '../../../utils/compliance';
import { getDayKey } from '../../../utils/time';

export function getShiftBadge(isOnShift) {
  return isOnShift
    ? { label: 'On shift', tone: 'success' }
    : { label: 'Off shift', tone: 'neutral' };
}

export function getLicenceStatus(driver, now) {
  return getExpiryStatus(driver.licenceExpiry, getDayKey(now, driver.timeZone));
}
