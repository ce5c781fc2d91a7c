import { findStop } from '../domain/runSheet';
import { RUN_SHEET_RESOURCE } from '../sync/runSheetResource';
import { useOfflineQuery } from './useOfflineQuery';

/** The query's data is an array of run-sheets, earliest first, with unsent records applied. */
export function useDriverRunSheets() {
  return useOfflineQuery(RUN_SHEET_RESOURCE);
}

/** @returns {{stop: object, runSheet: object} | null} Null while loading, and once it is removed. */
export function useDriverStop(stopId) {
  return findStop(useDriverRunSheets().data ?? [], stopId);
}
