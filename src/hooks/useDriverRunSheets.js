import { useEffect } from 'react';
import { useUser } from '../context/AccountContext';
import {
  findCurrentRunSheet,
  findStop,
  isStopItem,
  listStopChanges,
  summarizeStops,
} from '../domain/runSheet';
import { getAssignment } from '../domain/shift';
import { RUN_SHEET_RESOURCE } from '../sync/runSheetResource';
import { getDayKey } from '../utils/time';
import { useClockSelector } from './useClock';
import { useDriverOverview } from './useDriverOverview';
import { useLocalValue } from './useLocalValue';
import { useOfflineQuery } from './useOfflineQuery';
import { useOutboxItems } from './useOutbox';

/** The query's data is an array of run-sheets, earliest first, with unsent records applied. */
export function useDriverRunSheets() {
  return useOfflineQuery(RUN_SHEET_RESOURCE);
}

/** @returns {{stop: object, runSheet: object} | null} Null while loading, and once it is removed. */
export function useDriverStop(stopId) {
  return findStop(useDriverRunSheets().data ?? [], stopId);
}

/**
 * Returns the driver's active or due shift and the run-sheet to work on; either can be null.
 * The shift comes from the overview, because a run-sheet's shiftStatus misses an offline start.
 */
export function useCurrentRunSheet() {
  const { timeZone } = useUser();
  const { data: overview } = useDriverOverview();
  const { data: runSheets = [] } = useDriverRunSheets();
  const { shift, todayKey } = useClockSelector((now) => ({
    shift: overview ? getAssignment({ overview, selection: null, now, timeZone }).shift : null,
    todayKey: getDayKey(now, timeZone),
  }));
  return { shift, todayKey, runSheet: findCurrentRunSheet({ runSheets, shift, todayKey }) };
}

/** Returns the outbox items that were recorded at a stop, oldest first. */
export function useStopItems(stopId) {
  return useOutboxItems().filter((item) => isStopItem(item) && item.payload.stopId === stopId);
}

/** Returns what the office has changed since the driver last acknowledged the run-sheet. */
export function useRunSheetChanges() {
  const { shift, runSheet } = useCurrentRunSheet();
  const [seen, setSeen] = useLocalValue('seen-run-sheet');
  // A run-sheet is no longer listed once its last stop is removed.
  const id = runSheet?.id ?? shift?.id;
  const stops = runSheet?.stops ?? [];
  const isTracked = seen !== null && seen.id === id;

  useEffect(() => {
    if (runSheet && !isTracked) setSeen({ id: runSheet.id, stops: summarizeStops(runSheet.stops) });
  }, [runSheet, isTracked, setSeen]);

  return {
    changes: listStopChanges(isTracked ? seen.stops : stops, stops),
    acknowledgeChanges: () => setSeen({ id, stops: summarizeStops(stops) }),
  };
}
