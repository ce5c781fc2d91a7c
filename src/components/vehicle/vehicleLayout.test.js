import { frameUnit, layOutCombination, SHAPES } from './vehicleLayout';

const NARROWEST_VIEW_WIDTH = 254;
const MIN_MARKER_DISTANCE = 34;

test('draws a trailer behind a rigid as a dog trailer', () => {
  const { units } = layOutCombination(['rigid', 'trailer']);

  expect(units.map((unit) => unit.shapeName)).toEqual(['rigid', 'dogTrailer']);
});

test.each([0, 1, 2, 3])('frames the whole of vehicle %i in a B-triple', (index) => {
  const { units, length } = layOutCombination(['prime_mover', 'trailer', 'trailer', 'trailer']);
  const activeUnit = units[index];

  const { scale, left } = frameUnit({
    activeUnit,
    combinationLength: length,
    viewWidth: NARROWEST_VIEW_WIDTH,
  });

  expect(left).toBeLessThan(activeUnit.x);
  expect(left + NARROWEST_VIEW_WIDTH / scale).toBeGreaterThan(activeUnit.x + activeUnit.length);
});

test.each(Object.entries(SHAPES))('keeps the markers of a %s apart', (_, { markers }) => {
  const points = Object.values(markers);

  const distances = points.flatMap(([x, y], index) =>
    points.slice(index + 1).map(([otherX, otherY]) => Math.hypot(x - otherX, y - otherY)),
  );

  expect(Math.min(...distances)).toBeGreaterThanOrEqual(MIN_MARKER_DISTANCE);
});
