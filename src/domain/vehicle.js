import { includesSearch } from './search';

export const MAX_TRAILER_COUNT = 3;
export const MAX_ODOMETER_KM = 9_999_999;
const MAX_PLAUSIBLE_ADVANCE_KM = 2000;

export function isPowered(vehicle) {
  return vehicle.type !== 'trailer';
}

export function isOutOfService(vehicle) {
  return vehicle.status === 'out_of_service';
}

/** Returns 'lower' or 'higher' when a reading should be confirmed, otherwise null. */
export function findOdometerAnomaly({ readingKm, lastKnownKm }) {
  if (readingKm < lastKnownKm) return 'lower';
  const hasReading = lastKnownKm > 0;
  return hasReading && readingKm - lastKnownKm > MAX_PLAUSIBLE_ADVANCE_KM ? 'higher' : null;
}

/** Adds or removes a vehicle, keeping one powered vehicle first and the trailers in the order chosen. */
export function toggleVehicle(combination, vehicle) {
  const others = combination.filter(({ id }) => id !== vehicle.id);
  if (others.length < combination.length) return others;
  const trailers = others.filter((other) => !isPowered(other));
  if (isPowered(vehicle)) return [vehicle, ...trailers];
  return trailers.length < MAX_TRAILER_COUNT ? [...others, vehicle] : others;
}

/** Filters by rego, make or model, ignoring case and spaces, and lists available vehicles first. */
export function searchVehicles(vehicles, search) {
  const matches = vehicles.filter(({ rego, make, model }) =>
    includesSearch([rego, `${make} ${model}`], search),
  );
  const isAvailable = (vehicle) => vehicle.status === 'available';
  return [...matches.filter(isAvailable), ...matches.filter((vehicle) => !isAvailable(vehicle))];
}
