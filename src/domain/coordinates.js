// Covers the mainland, Tasmania and the islands that trucks reach by barge.
const AUSTRALIA_BOUNDS = { minLat: -44, maxLat: -9, minLng: 112, maxLng: 154 };

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
const ANGLE = String.raw`(\d{1,3}(?:\.\d+)?)\s*°?\s*(?:(\d{1,2}(?:\.\d+)?)\s*['′’]\s*)?(?:(\d{1,2}(?:\.\d+)?)\s*["″”]\s*)?`;
const COMPASS_PATTERN = new RegExp(String.raw`^${ANGLE}([NSEW])[\s,]*${ANGLE}([NSEW])$`, 'i');

// A link's pin comes before its "@" position, which is only the centre of the view.
const DECIMAL_PATTERNS = [
  new RegExp(String.raw`^\(?${DECIMAL}°?[\s,;]+${DECIMAL}°?\)?$`),
  new RegExp(String.raw`!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(String.raw`[?&](?:q|query|ll|coordinate)=${DECIMAL}(?:,|%2C)${DECIMAL}`, 'i'),
  new RegExp(String.raw`(?:@|geo:)${DECIMAL},${DECIMAL}`),
];

export function isInAustralia({ lat, lng }) {
  const { minLat, maxLat, minLng, maxLng } = AUSTRALIA_BOUNDS;
  return lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng;
}

function toDegrees([degrees, minutes = 0, seconds = 0, hemisphere]) {
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[SW]/i.test(hemisphere) ? -magnitude : magnitude;
}

/**
 * Reads decimal degrees, degrees with compass letters, or a maps link that holds a position.
 *
 * @returns {{lat: number, lng: number} | null} The numbers in the order given, unchecked.
 */
export function parseCoordinates(pastedText) {
  const text = pastedText.trim().replace(/[−–]/g, '-');
  const compassMatch = text.match(COMPASS_PATTERN);
  if (compassMatch) {
    return { lat: toDegrees(compassMatch.slice(1, 5)), lng: toDegrees(compassMatch.slice(5)) };
  }
  const match = DECIMAL_PATTERNS.map((pattern) => text.match(pattern)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

/** Returns the user's message for text that is not a position in Australia, or null. */
export function findCoordinatesError(text) {
  const position = parseCoordinates(text);
  if (!position) {
    return /https?:/i.test(text)
      ? 'That link has no coordinates in it. Hold the spot in your maps app and copy its numbers.'
      : 'Paste latitude and longitude, such as -33.8688, 151.2093';
  }
  const { lat, lng } = position;
  if (isInAustralia(position)) return null;
  if (isInAustralia({ lat: lng, lng: lat })) return 'These look swapped. Put the latitude first.';
  if (isInAustralia({ lat: -lat, lng })) return 'The latitude needs a minus sign in Australia.';
  return 'That position is not in Australia.';
}

/** Returns text that parseCoordinates reads back exactly; blank for a record with no position. */
export function toCoordinatesText({ lat, lng }) {
  if (lat === null) return '';
  const toDecimal = (degrees) => (Number.isInteger(degrees) ? degrees.toFixed(1) : degrees);
  return `${toDecimal(lat)}, ${toDecimal(lng)}`;
}
