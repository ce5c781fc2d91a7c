import {
  getBearing,
  getBearingDifference,
  getClosestFraction,
  getDistanceM,
  interpolatePoint,
} from './geometry';
import { findSegmentIndex } from './path';

const MAX_OFFSET_M = 40;
const MAX_HEADING_DIFFERENCE = 120;
const OFF_ROUTE_MISS_COUNT = 3;
const SEARCH_MARGIN_M = 100;
// Between two passes over one spot, 10 m of unexpected progress weighs as much as 1 m of offset.
const UNEXPECTED_PROGRESS_WEIGHT = 0.1;
// The server starts a route up to 500 m from the truck, which may be in a yard.
const APPROACH_RADIUS_M = 600;
const ARRIVAL_DISTANCE_M = 40;

/**
 * @typedef {object} Progress
 * @property {'approaching' | 'on_route' | 'off_route' | 'arrived'} status
 * @property {number} alongM
 * @property {object | null} position The latest position.
 * @property {object | null} matchedPosition The latest position that was on the route.
 * @property {number} missCount How many positions in a row were not.
 */

/** @type {Progress} */
export const INITIAL_PROGRESS = {
  status: 'approaching',
  alongM: 0,
  position: null,
  matchedPosition: null,
  missCount: 0,
};

function matchSegment(start, end, position) {
  const fraction = getClosestFraction(start, end, position);
  const isOpposite =
    position.heading !== null &&
    getBearingDifference(position.heading, getBearing(start, end)) > MAX_HEADING_DIFFERENCE;
  return {
    alongM: start.alongM + (end.alongM - start.alongM) * fraction,
    offsetM: getDistanceM(position, interpolatePoint(start, end, fraction)),
    isOpposite,
  };
}

function listMatches(path, position, { fromM, toM }) {
  const maxOffsetM = MAX_OFFSET_M + position.accuracyM;
  const lastIndex = findSegmentIndex(path, toM);
  const matches = [];
  let index = findSegmentIndex(path, fromM);
  while (index <= lastIndex) {
    const end = path.points[index + 1];
    const match = matchSegment(path.points[index], end, position);
    if (match.offsetM <= maxOffsetM && !match.isOpposite) matches.push(match);
    // The route needs at least gapM to come within reach. Half allows for the flat-ground error.
    const gapM = getDistanceM(position, end) - maxOffsetM;
    index = Math.max(index + 1, findSegmentIndex(path, end.alongM + gapM / 2));
  }
  return matches;
}

/** Searches near the last match while on the route, so that a later pass cannot capture it. */
function findBestMatch(path, { status, alongM, matchedPosition }, position) {
  const movedM = matchedPosition ? getDistanceM(matchedPosition, position) : 0;
  const range =
    status === 'on_route'
      ? { fromM: alongM - SEARCH_MARGIN_M, toM: alongM + 2 * movedM + SEARCH_MARGIN_M }
      : { fromM: 0, toM: path.lengthM };
  const getCost = (match) =>
    match.offsetM + UNEXPECTED_PROGRESS_WEIGHT * Math.abs(match.alongM - alongM - movedM);
  return listMatches(path, position, range).sort((a, b) => getCost(a) - getCost(b))[0];
}

function recordMiss(path, progress, position) {
  const isApproaching =
    progress.status === 'approaching' && getDistanceM(position, path.points[0]) < APPROACH_RADIUS_M;
  const missCount = isApproaching ? 0 : progress.missCount + 1;
  const status = missCount >= OFF_ROUTE_MISS_COUNT ? 'off_route' : progress.status;
  return { ...progress, status, position, missCount };
}

/**
 * @param {{lat: number, lng: number, accuracyM: number, heading: number | null}} position
 * @returns {Progress}
 */
export function advanceProgress(path, progress, position) {
  if (progress.status === 'arrived') return { ...progress, position };
  const match = findBestMatch(path, progress, position);
  if (!match) return recordMiss(path, progress, position);
  const status = path.lengthM - match.alongM <= ARRIVAL_DISTANCE_M ? 'arrived' : 'on_route';
  return { status, alongM: match.alongM, position, matchedPosition: position, missCount: 0 };
}
