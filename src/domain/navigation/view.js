import { clamp, getBearing, getDistanceM, getOffset, toRadians } from './geometry';
import { getNextStep, getPointAt, slicePath } from './path';

const MIN_VIEW_M = 300;
const MAX_VIEW_M = 2_500;
// The view reaches this many times the distance to the next manoeuvre.
const VIEW_RATIO = 2;
// A winding road stays in view for longer than a straight one.
const DRAWN_VIEW_COUNT = 3;
const BEARING_SPAN_M = 30;
const TRUCK_HEIGHT_RATIO = 0.8;

function getCameraOnRoute(path, { alongM, status }, { width, height }) {
  const nextStepM = getNextStep(path, alongM).alongM - alongM;
  const viewM = clamp(nextStepM * VIEW_RATIO, MIN_VIEW_M, MAX_VIEW_M);
  const anchor = {
    x: width / 2,
    y: status === 'arrived' ? height / 2 : height * TRUCK_HEIGHT_RATIO,
  };
  return { centre: getPointAt(path, alongM), anchor, viewM, scale: anchor.y / viewM };
}

/** Centres the truck, and zooms out to the point at which it left or will join the route. */
function getCameraOffRoute(path, { alongM, position }, { width, height }) {
  const gapM = getDistanceM(position, getPointAt(path, alongM));
  const viewM = clamp(gapM * VIEW_RATIO, MIN_VIEW_M, MAX_VIEW_M);
  const anchor = { x: width / 2, y: height / 2 };
  return { centre: position, anchor, viewM, scale: Math.min(anchor.x, anchor.y) / viewM };
}

function createProjection({ centre, anchor, scale }, bearing) {
  const sin = Math.sin(toRadians(bearing));
  const cos = Math.cos(toRadians(bearing));
  return (point) => {
    const { east, north } = getOffset(centre, point);
    return {
      x: anchor.x + (east * cos - north * sin) * scale,
      y: anchor.y - (east * sin + north * cos) * scale,
    };
  };
}

/** Lays out the nearby part of the route in a box of `size`, with the direction of travel up. */
export function layOutRoute(path, progress, size) {
  const { alongM, position, status } = progress;
  const isAway = position && (status === 'approaching' || status === 'off_route');
  const camera = (isAway ? getCameraOffRoute : getCameraOnRoute)(path, progress, size);
  const routeBearing = getBearing(
    getPointAt(path, alongM - BEARING_SPAN_M),
    getPointAt(path, alongM + BEARING_SPAN_M),
  );
  const project = createProjection(camera, (isAway ? position.heading : null) ?? routeBearing);
  const endM = alongM + camera.viewM * DRAWN_VIEW_COUNT;
  const locateStep = (step) => (step.alongM <= endM ? project(path.points[step.pointIndex]) : null);
  const nextStep = getNextStep(path, alongM);
  const lastStep = path.steps.at(-1);

  return {
    behind: slicePath(path, alongM - camera.viewM, alongM).map(project),
    ahead: slicePath(path, alongM, endM).map(project),
    truck: position && status !== 'arrived' ? camera.anchor : null,
    turn: nextStep === lastStep ? null : locateStep(nextStep),
    destination: locateStep(lastStep),
  };
}
