import { buildPath } from '../../src/domain/navigation/path';

const ORIGIN = { lat: -33.8, lng: 150.85 };
const METRES_PER_LAT_DEGREE = 111_195;
const METRES_PER_LNG_DEGREE = 92_401;
const SPEED = 10;

/** Returns a position that is [east, north] metres from ORIGIN. */
export function buildPosition([east, north], overrides) {
  return {
    lat: ORIGIN.lat + north / METRES_PER_LAT_DEGREE,
    lng: ORIGIN.lng + east / METRES_PER_LNG_DEGREE,
    accuracyM: 5,
    heading: null,
    ...overrides,
  };
}

function buildStep(manoeuvre, instruction, pointIndex, durationSeconds) {
  const spokenInstruction = `${instruction}.`;
  return {
    manoeuvre,
    instruction,
    spokenInstruction,
    streetName: null,
    pointIndex,
    durationSeconds,
  };
}

/** Builds a path through [east, north] corners, with a step at each, driven at SPEED. */
export function buildPathThrough(corners) {
  const steps = corners.map(([east, north], index) => {
    const [nextEast, nextNorth] = corners[index + 1] ?? [east, north];
    const durationSeconds = Math.hypot(nextEast - east, nextNorth - north) / SPEED;
    return buildStep('left', `Step ${index}`, index, durationSeconds);
  });
  return buildPath(
    corners.map((corner) => buildPosition(corner)),
    steps,
  );
}

/** Returns a position about every intervalM along the [east, north] corners. */
export function buildDrive(corners, intervalM = 20) {
  return corners.slice(1).flatMap(([east, north], index) => {
    const [startEast, startNorth] = corners[index];
    const count = Math.ceil(Math.hypot(east - startEast, north - startNorth) / intervalM);
    return Array.from({ length: count }, (_, offset) => {
      const fraction = (offset + 1) / count;
      return buildPosition([
        startEast + (east - startEast) * fraction,
        startNorth + (north - startNorth) * fraction,
      ]);
    });
  });
}

/** The corners of buildTruckRoute's polyline. */
export const ROUTE_CORNERS = [
  [0, 0],
  [0, 400],
  [-500, 400],
  [-500, 900],
];

export function buildTruckRoute({ vehicleIds, ...overrides }) {
  return {
    polyline: '~r~m_A_|cv~Gy_F??dqIaxG?',
    distanceKm: 1.4,
    durationSeconds: 140,
    steps: [
      buildStep('depart', 'Drive north on Hume Street', 0, 40),
      buildStep('left', 'Turn left onto Finlay Road', 1, 50),
      buildStep('right', 'Turn right onto Market Lane', 2, 50),
      buildStep('arrive', 'Your destination is on the left', 3, 0),
    ],
    combination: { vehicleIds, heightM: 4.3, widthM: 2.5, lengthM: 19, grossMassKg: 42_500 },
    ...overrides,
  };
}
