import {
  buildDrive,
  buildPathThrough,
  buildPosition,
  ROUTE_CORNERS,
} from '../../../dev/testing/navigationBuilders';
import { listDueSteps } from './announcements';
import { getRemainingSeconds } from './path';
import { advanceProgress, INITIAL_PROGRESS } from './progress';
import { layOutRoute } from './view';

const PATH = buildPathThrough(ROUTE_CORNERS);
const START = buildPosition([0, 0]);

function replayDrive(path, positions) {
  return positions.reduce(
    (progress, position) => advanceProgress(path, progress, position),
    INITIAL_PROGRESS,
  );
}

const repeatPosition = (offset, overrides) =>
  Array.from({ length: 3 }, () => buildPosition(offset, overrides));

describe('progress', () => {
  test('measures along the route from a position beside it', () => {
    expect(replayDrive(PATH, [START, buildPosition([15, 250])]).alongM).toBeCloseTo(250, 0);
  });

  test('ignores one stray position', () => {
    expect(replayDrive(PATH, [START, buildPosition([300, 0])]).status).toBe('on_route');
  });

  test('is off route after three stray positions', () => {
    expect(replayDrive(PATH, [START, ...repeatPosition([300, 0])]).status).toBe('off_route');
  });

  test('is off route when driving against it', () => {
    const positions = [START, ...repeatPosition([0, 100], { heading: 180 })];

    expect(replayDrive(PATH, positions).status).toBe('off_route');
  });

  test('rejoins the route further on', () => {
    const positions = [START, ...repeatPosition([300, 0]), buildPosition([-500, 600])];

    expect(replayDrive(PATH, positions).alongM).toBeCloseTo(1_100, 0);
  });

  test('is not off route in a yard near the start', () => {
    expect(replayDrive(PATH, repeatPosition([300, 0])).status).toBe('approaching');
  });

  test('stays arrived after driving into the site', () => {
    const positions = [...buildDrive(ROUTE_CORNERS), ...repeatPosition([-700, 900])];

    expect(replayDrive(PATH, positions).status).toBe('arrived');
  });

  test('survives a route of zero length', () => {
    const path = buildPathThrough([
      [0, 0],
      [0, 0],
    ]);

    expect(replayDrive(path, [START]).status).toBe('arrived');
  });

  test('reads few points of a long route to find the truck', () => {
    const path = buildPathThrough(Array.from({ length: 50_000 }, (_, index) => [0, index * 20]));
    let readCount = 0;
    const points = new Proxy(path.points, {
      get(target, key) {
        readCount += 1;
        return target[key];
      },
    });

    const { alongM } = replayDrive({ ...path, points }, [buildPosition([0, 700_000])]);

    expect(alongM).toBeCloseTo(700_000, 0);
    expect(readCount).toBeLessThan(2_000);
  });
});

describe('a route that crosses itself at [0, 200]', () => {
  const corners = [
    [0, 0],
    [0, 400],
    [200, 400],
    [200, 200],
    [-300, 200],
  ];
  const path = buildPathThrough(corners);

  test('keeps to the first pass when the position is nearer the second', () => {
    const positions = [START, buildPosition([0, 180]), buildPosition([12, 200])];

    expect(replayDrive(path, positions).alongM).toBeCloseTo(200, 0);
  });

  test('keeps to the second pass when the position is nearer the first', () => {
    const positions = [...buildDrive([...corners.slice(0, 4), [20, 200]]), buildPosition([0, 212])];

    expect(replayDrive(path, positions).alongM).toBeCloseTo(1_000, 0);
  });
});

test('remaining time counts the undriven part of the current step', () => {
  expect(getRemainingSeconds(PATH, 100)).toBeCloseTo(130, 0);
});

test('a step that closely follows a due step is due with it', () => {
  const path = buildPathThrough([
    [0, 0],
    [0, 400],
    [30, 400],
    [30, 900],
  ]);

  expect(listDueSteps(path, 110).map((step) => step.index)).toEqual([1, 2]);
});

test('the layout puts the next turn above a truck that drives west', () => {
  const progress = replayDrive(PATH, [buildPosition([-200, 400])]);

  const { truck, turn } = layOutRoute(PATH, progress, { width: 400, height: 400 });

  expect(turn.x).toBeCloseTo(truck.x, 0);
  expect(turn.y).toBeLessThan(truck.y);
});
