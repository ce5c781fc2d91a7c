import {
  cancelShift,
  checkPlan,
  copyWeek,
  createShift,
  getAvailability,
  getSchedule,
  getScheduledShift,
  previewWeekCopy,
  replaceVehicle,
  updateShift,
} from '../services/schedule';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { useFleetQuery } from './useFleetQuery';

const CHANGED_RESOURCES = ['defects', 'drivers', 'runsheets', 'shifts', 'today', 'vehicles'];

// These answers also depend on licences and regos, whose changes send no 'shifts' event.
const UNCACHED = { gcTime: 0 };

export function useSchedule(dayKey) {
  return useFleetQuery(['shifts', 'schedule', dayKey], (client) => getSchedule(client, dayKey));
}

export function useScheduledShift(shiftId) {
  return useApiQuery(['shifts', 'scheduled', shiftId], (client) =>
    getScheduledShift(client, shiftId),
  );
}

export function useAvailability(params) {
  return useApiQuery(
    ['shifts', 'availability', params],
    (client) => getAvailability(client, params),
    UNCACHED,
  );
}

/** Checks nothing while plan is null. */
export function usePlanCheck({ plan, shiftId }) {
  return useApiQuery(
    ['shifts', 'check', shiftId, plan],
    (client) => checkPlan(client, { plan, shiftId }),
    { ...UNCACHED, enabled: plan !== null },
  );
}

export function useWeekCopyPreview(weekStartKey) {
  return useApiQuery(
    ['shifts', 'copy', weekStartKey],
    (client) => previewWeekCopy(client, weekStartKey),
    UNCACHED,
  );
}

export function useScheduleActions() {
  return {
    cancelShift: useApiMutation(cancelShift, CHANGED_RESOURCES),
    copyWeek: useApiMutation(copyWeek, CHANGED_RESOURCES),
    createShift: useApiMutation(createShift, CHANGED_RESOURCES),
    replaceVehicle: useApiMutation(replaceVehicle, CHANGED_RESOURCES),
    updateShift: useApiMutation(updateShift, CHANGED_RESOURCES),
  };
}
