import { DIARY_RESOURCE } from '../sync/diaryResource';
import { useOfflineQuery } from './useOfflineQuery';

/** Reads the signed-in driver's diary. Its data is undefined until the history has arrived. */
export function useDiary() {
  return useOfflineQuery(DIARY_RESOURCE);
}
