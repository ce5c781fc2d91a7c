import {
  addStop,
  calculatePlannedKm,
  removeStop,
  reorderStops,
  savePlannedKm,
  updateStop,
} from '../services/runSheetPlanning';
import { getRunSheet, listRunSheets } from '../services/runSheets';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { useFleetQuery } from './useFleetQuery';

const CHANGED_RESOURCES = ['runsheets', 'shifts', 'sites'];

export function useShiftRunSheet(shiftId) {
  return useApiQuery(['runsheets', 'detail', shiftId], (client) => getRunSheet(client, shiftId));
}

export function useDayRunSheets(date) {
  return useFleetQuery(['runsheets', 'day', date], (client) => listRunSheets(client, { date }));
}

export function useRunSheetActions() {
  return {
    addStop: useApiMutation(addStop, CHANGED_RESOURCES),
    updateStop: useApiMutation(updateStop, CHANGED_RESOURCES),
    removeStop: useApiMutation(removeStop, CHANGED_RESOURCES),
    reorderStops: useApiMutation(reorderStops, CHANGED_RESOURCES),
    savePlannedKm: useApiMutation(savePlannedKm, CHANGED_RESOURCES),
    calculatePlannedKm: useApiMutation(calculatePlannedKm, CHANGED_RESOURCES),
  };
}
