import { useIsFocused } from '@react-navigation/native';
import { useRuntime } from '../context/AuthContext';
import { getOperator, getSetupProgress, updateOperator } from '../services/operator';
import { SECOND_MS } from '../utils/time';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

// A driver's first sign-in sends no event.
const SETUP_POLL_INTERVAL_MS = 30 * SECOND_MS;

export function useOperator() {
  return useApiQuery(['operator', 'settings'], getOperator);
}

export function useUpdateOperator() {
  const { reloadUser } = useRuntime();
  const update = useApiMutation(updateOperator, ['operator', 'today']);

  return async (settings) => {
    await update(settings);
    await reloadUser();
  };
}

/** Reads the progress whenever the screen is shown, and never again once there is an inspection. */
export function useSetupProgress() {
  const isFocused = useIsFocused();
  return useApiQuery(['today', 'setup'], getSetupProgress, {
    enabled: (query) => isFocused && !query.state.data?.hasInspection,
    refetchInterval: SETUP_POLL_INTERVAL_MS,
    staleTime: 0,
  }).data;
}
