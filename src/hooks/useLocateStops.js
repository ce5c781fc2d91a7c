import { buildLocatedStopInput, listUnlocatedStops } from '../domain/stopPositions';
import { updateStop } from '../services/runSheetPlanning';
import { getRunSheet } from '../services/runSheets';
import { useAddressLookup } from './useAddressLookup';
import { useApiMutation } from './useApiMutation';

/**
 * Returns a function of shiftIds that looks up and saves the position of each stop that has none.
 * It resolves to the unmatched stops, and to the geocoder's error code if that ended it early.
 */
export function useLocateStops() {
  const { locateAddress } = useAddressLookup();

  async function locateStops(client, shiftIds) {
    // Phones limit the rate of lookups, so each address is looked up once.
    const resultsByAddress = new Map();
    const unmatchedStops = [];
    for (const shiftId of shiftIds) {
      for (const stop of listUnlocatedStops(await getRunSheet(client, shiftId))) {
        const result = resultsByAddress.get(stop.address) ?? (await locateAddress(stop.address));
        resultsByAddress.set(stop.address, result);
        if (result.position) {
          await updateStop(client, stop.id, buildLocatedStopInput(stop, result.position));
        } else if (result.failure === 'not_found') {
          unmatchedStops.push({ ...stop, shiftId });
        } else {
          return { unmatchedStops, failure: result.failure };
        }
      }
    }
    return { unmatchedStops, failure: null };
  }

  return useApiMutation(locateStops, ['runsheets']);
}
