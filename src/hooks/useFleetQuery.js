import { useIsFocused } from '@react-navigation/native';
import { useApiQuery } from './useApiQuery';

/**
 * useApiQuery for a response that grows with the fleet. It fetches only while its screen is focused,
 * and createEventRefetcher spaces its refetches.
 */
export function useFleetQuery(queryKey, fetchData, { meta, ...options } = {}) {
  const isFocused = useIsFocused();
  return useApiQuery(queryKey, fetchData, {
    ...options,
    enabled: isFocused,
    meta: { ...meta, isFleetWide: true },
  });
}
