/** @typedef {{lat: number, lng: number, latDelta: number, lngDelta: number}} MapRegion */

/** The width of the world in points at zoom 0. */
export const TILE_SIZE = 256;
/** @type {MapRegion} */
const AUSTRALIA_REGION = { lat: -28, lng: 134, latDelta: 36, lngDelta: 44 };

// Leaves room for the labels of the outermost markers.
const FIT_SCALE = 1.45;
// About 400 m.
const MIN_DELTA = 0.004;

/** @returns {MapRegion} */
export function fitRegion(positions) {
  if (positions.length === 0) return AUSTRALIA_REGION;
  const lats = positions.map(({ lat }) => lat);
  const lngs = positions.map(({ lng }) => lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latDelta: Math.max((north - south) * FIT_SCALE, MIN_DELTA),
    lngDelta: Math.max((east - west) * FIT_SCALE, MIN_DELTA),
  };
}

/** Pans region so that position is a quarter of the way down, clear of the bottom sheet. */
export function panAboveSheet(region, { lat, lng }) {
  return { ...region, lat: lat - region.latDelta / 4, lng };
}

export function getZoom(region, mapWidth) {
  return Math.log2((360 * mapWidth) / (TILE_SIZE * region.lngDelta));
}
