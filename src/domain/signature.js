export const MAX_SIGNATURE_POINT_COUNT = 5000;
const MIN_SIGNATURE_SPAN = 10;

/** Returns the smallest box that holds every point, or null when there are no points. */
export function getSignatureBounds(signature) {
  const points = signature?.strokes.flat() ?? [];
  if (points.length === 0) return null;
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function isSignatureValid(signature) {
  const bounds = getSignatureBounds(signature);
  return bounds !== null && Math.max(bounds.width, bounds.height) >= MIN_SIGNATURE_SPAN;
}

function clampToInteger(value, maximum) {
  return Math.min(Math.max(Math.round(value), 0), maximum);
}

function isFull(signature) {
  const pointCount = signature.strokes.reduce((total, stroke) => total + stroke.length, 0);
  return pointCount >= MAX_SIGNATURE_POINT_COUNT;
}

function clampPoint(signature, { x, y }) {
  return [clampToInteger(x, signature.width), clampToInteger(y, signature.height)];
}

export function startStroke(signature, position) {
  if (isFull(signature)) return signature;
  return { ...signature, strokes: [...signature.strokes, [clampPoint(signature, position)]] };
}

export function extendStroke(signature, position) {
  const stroke = signature.strokes.at(-1);
  const [x, y] = clampPoint(signature, position);
  const [lastX, lastY] = stroke.at(-1);
  if (isFull(signature) || (x === lastX && y === lastY)) return signature;
  return { ...signature, strokes: [...signature.strokes.slice(0, -1), [...stroke, [x, y]]] };
}

// Each point is the control point of a curve between two midpoints, which rounds the corners.
function buildStrokePath(points) {
  const curves = points.slice(1, -1).map(([x, y], index) => {
    const [nextX, nextY] = points[index + 2];
    return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  return `M${points[0].join(' ')}${curves.join('')}L${points.at(-1).join(' ')}`;
}

/** Returns SVG path data in the signature's own width × height box. Draw it with round caps. */
export function buildSignaturePath(signature) {
  const strokes = signature?.strokes ?? [];
  return strokes
    .filter((stroke) => stroke.length > 0)
    .map(buildStrokePath)
    .join('');
}
