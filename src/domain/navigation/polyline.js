// The format: https://valhalla.github.io/valhalla/decoding/
const UNITS_PER_DEGREE = 1e6;
const CHARACTER_OFFSET = 63;
const CHUNK_BITS = 5;
const CHUNK_MASK = 0b11111;

function decodeIntegers(encoded) {
  const integers = [];
  let value = 0;
  let shift = 0;
  for (let index = 0; index < encoded.length; index += 1) {
    const chunk = encoded.charCodeAt(index) - CHARACTER_OFFSET;
    value |= (chunk & CHUNK_MASK) << shift;
    shift += CHUNK_BITS;
    const isLastChunk = chunk <= CHUNK_MASK;
    if (isLastChunk) {
      // The lowest bit is the sign.
      integers.push(value & 1 ? ~(value >> 1) : value >> 1);
      value = 0;
      shift = 0;
    }
  }
  return integers;
}

/** Decodes a polyline of precision 6 to {lat, lng} points. */
export function decodePolyline(encoded) {
  const deltas = decodeIntegers(encoded);
  const points = [];
  let lat = 0;
  let lng = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    lat += deltas[index];
    lng += deltas[index + 1];
    points.push({ lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE });
  }
  return points;
}
