import { closeShiftAsManager, getShift } from '../services/shifts';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export function useShift(shiftId) {
  return useApiQuery(['shifts', 'detail', shiftId], (client) => getShift(client, shiftId));
}

export function useCloseShiftAsManager() {
  return useApiMutation(closeShiftAsManager, ['alerts', 'drivers', 'shifts', 'today', 'vehicles']);
}
