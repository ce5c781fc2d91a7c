import { getToday, getTodayDeliveries } from '../services/today';
import { MINUTE_MS } from '../utils/time';
import { useFleetQuery } from './useFleetQuery';
import { useTodayKey } from './useTodayKey';

export function useToday() {
  // A pre-trip becomes overdue through time alone, which no server event reports.
  return useFleetQuery(['today'], getToday, { refetchInterval: MINUTE_MS });
}

export function useTodayDeliveries() {
  return useFleetQuery(['runsheets', 'totals', useTodayKey()], getTodayDeliveries);
}
