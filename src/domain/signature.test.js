import {
  buildSignaturePath,
  extendStroke,
  isSignatureValid,
  MAX_SIGNATURE_POINT_COUNT,
  startStroke,
} from './signature';

function buildSignature(...strokes) {
  return { width: 300, height: 160, strokes };
}

test('rejects a missing signature', () => {
  expect(isSignatureValid(null)).toBe(false);
});

test('rejects points that span less than 10 units', () => {
  expect(
    isSignatureValid(
      buildSignature([
        [5, 5],
        [14, 14],
      ]),
    ),
  ).toBe(false);
});

test('accepts points that span 10 units on one axis', () => {
  expect(
    isSignatureValid(
      buildSignature([
        [5, 5],
        [5, 15],
      ]),
    ),
  ).toBe(true);
});

test('rounds points and clamps them inside the box', () => {
  const started = startStroke(buildSignature(), { x: -4, y: 20.6 });

  const signature = extendStroke(started, { x: 340, y: 900 });

  expect(signature.strokes).toEqual([
    [
      [0, 21],
      [300, 160],
    ],
  ]);
});

test('adds no point beyond the limit', () => {
  const signature = buildSignature(Array(MAX_SIGNATURE_POINT_COUNT).fill([1, 1]));

  expect(extendStroke(signature, { x: 9, y: 9 })).toBe(signature);
  expect(startStroke(signature, { x: 9, y: 9 })).toBe(signature);
});

test('builds a curve through the midpoints of a stroke', () => {
  expect(
    buildSignaturePath(
      buildSignature([
        [0, 0],
        [10, 20],
        [30, 0],
      ]),
    ),
  ).toBe('M0 0Q10 20 20 10L30 0');
});
