import { useRuntime } from '../context/AuthContext';
import { useStore } from './useStore';

/** @returns {{isLinkUp: boolean, isOnline: boolean, hasReachedServer: boolean}} */
export function useConnection() {
  return useStore(useRuntime().connection);
}
