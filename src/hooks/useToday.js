import { getToday } from '../services/today';
import { MINUTE_MS } from '../utils/time';
import { useApiQuery } from './useApiQuery';

export function useToday() {
  // A pre-trip becomes overdue through time alone, which no server event reports.
  return useApiQuery(['today'], getToday, { refetchInterval: MINUTE_MS });
}
