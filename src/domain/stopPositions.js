import { isRunSheetOpen } from './dispatch';
import { isStopCompleted } from './runSheet';

/** Returns the stops that have no position and can still be edited. */
export function listUnlocatedStops(runSheet) {
  if (!isRunSheetOpen(runSheet)) return [];
  return runSheet.stops.filter((stop) => stop.lat === null && !isStopCompleted(stop));
}

/** Saving a stop replaces all of its details, so the others are sent unchanged. */
export function buildLocatedStopInput(stop, { lat, lng }) {
  const { siteName, address, contactPhone, instructions, windowStart, windowEnd } = stop;
  const { consignmentNo, items, weightKg } = stop;
  return {
    siteName,
    address,
    lat,
    lng,
    contactPhone,
    instructions,
    windowStart,
    windowEnd,
    consignmentNo,
    items,
    weightKg,
  };
}
