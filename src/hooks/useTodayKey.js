import { useUser } from '../context/AccountContext';
import { getDayKey } from '../utils/time';
import { useNow } from './useClock';

/** Returns today in the signed-in user's time zone, as YYYY-MM-DD. */
export function useTodayKey() {
  return getDayKey(useNow(), useUser().timeZone);
}
