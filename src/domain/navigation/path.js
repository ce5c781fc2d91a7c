import { clamp, getDistanceM, interpolatePoint } from './geometry';

/**
 * A route measured for lookups. Throughout this directory, alongM is metres from its start.
 *
 * @typedef {object} Path
 * @property {{lat: number, lng: number, alongM: number}[]} points
 * @property {object[]} steps The server's steps, each with its index and alongM.
 * @property {number} lengthM
 */

/** @returns {Path} */
export function buildPath(routePoints, routeSteps) {
  let lengthM = 0;
  const points = routePoints.map((point, index) => {
    if (index > 0) lengthM += getDistanceM(routePoints[index - 1], point);
    return { ...point, alongM: lengthM };
  });
  const steps = routeSteps.map((step, index) => ({
    ...step,
    index,
    alongM: points[step.pointIndex].alongM,
  }));
  return { points, steps, lengthM };
}

/** Returns the index of the point that starts the segment containing alongM. */
export function findSegmentIndex({ points }, alongM) {
  let low = 0;
  let high = points.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (points[middle].alongM <= alongM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function getPointAt(path, alongM) {
  const index = findSegmentIndex(path, alongM);
  const [start, end] = path.points.slice(index, index + 2);
  if (end.alongM === start.alongM) return start;
  const fraction = (alongM - start.alongM) / (end.alongM - start.alongM);
  return interpolatePoint(start, end, clamp(fraction, 0, 1));
}

export function slicePath(path, fromM, toM) {
  const innerPoints = path.points.slice(
    findSegmentIndex(path, fromM) + 1,
    findSegmentIndex(path, toM) + 1,
  );
  return [getPointAt(path, fromM), ...innerPoints, getPointAt(path, toM)];
}

/** Returns the first manoeuvre ahead of alongM. It is never the departure. */
export function getNextStep({ steps }, alongM) {
  return steps.find((step) => step.alongM > alongM) ?? steps.at(-1);
}

/** Returns the average speed, in metres per second, from the previous manoeuvre to step. */
export function getApproachSpeed({ steps }, step) {
  const previous = steps[step.index - 1];
  return previous.durationSeconds && (step.alongM - previous.alongM) / previous.durationSeconds;
}

export function getRemainingSeconds(path, alongM) {
  const nextStep = getNextStep(path, alongM);
  const speed = getApproachSpeed(path, nextStep);
  const secondsToNextStep = speed && (nextStep.alongM - alongM) / speed;
  return path.steps
    .slice(nextStep.index)
    .reduce((total, step) => total + step.durationSeconds, secondsToNextStep);
}
