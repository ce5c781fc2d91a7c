/** @typedef {{lat: number, lng: number}} Point */

const METRES_PER_DEGREE = 111_195;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the offset of point from origin in metres. It treats the ground between as flat. */
export function getOffset(origin, point) {
  return {
    east: (point.lng - origin.lng) * METRES_PER_DEGREE * Math.cos(toRadians(origin.lat)),
    north: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

export function getDistanceM(origin, point) {
  const { east, north } = getOffset(origin, point);
  return Math.hypot(east, north);
}

/** Returns degrees clockwise from north, from -180 to 180. */
export function getBearing(origin, point) {
  const { east, north } = getOffset(origin, point);
  return (Math.atan2(east, north) * 180) / Math.PI;
}

/** Returns the smaller angle between two bearings, from 0 to 180. */
export function getBearingDifference(first, second) {
  const difference = Math.abs(first - second) % 360;
  return Math.min(difference, 360 - difference);
}

export function clamp(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

export function interpolatePoint(start, end, fraction) {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}

/** Returns the fraction of the segment from start to end at which it is closest to point. */
export function getClosestFraction(start, end, point) {
  const segment = getOffset(start, end);
  const offset = getOffset(start, point);
  const squaredLength = segment.east ** 2 + segment.north ** 2;
  if (squaredLength === 0) return 0;
  return clamp((offset.east * segment.east + offset.north * segment.north) / squaredLength, 0, 1);
}
