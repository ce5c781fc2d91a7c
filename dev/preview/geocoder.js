import { AppError } from '../../src/utils/errors';

const POSITIONS_BY_SUBURB = {
  alexandria: { lat: -33.9113, lng: 151.1969 },
  blacktown: { lat: -33.771, lng: 150.9063 },
  'eastern creek': { lat: -33.8024, lng: 150.8513 },
  goulburn: { lat: -34.7547, lng: 149.7186 },
  liverpool: { lat: -33.9209, lng: 150.9231 },
  minto: { lat: -34.0296, lng: 150.8361 },
  newcastle: { lat: -32.9283, lng: 151.7817 },
  parramatta: { lat: -33.815, lng: 151.0011 },
  penrith: { lat: -33.7511, lng: 150.6942 },
  sydney: { lat: -33.8688, lng: 151.2093 },
  wollongong: { lat: -34.4278, lng: 150.8931 },
};

export const geocoder = {
  /** A browser has no geocoder, so this matches a few suburbs by name. */
  async findPosition(address) {
    if (!navigator.onLine) throw new AppError('geocoder_unavailable', 'navigator.onLine is false');
    const suburb = Object.keys(POSITIONS_BY_SUBURB).find((name) =>
      address.toLowerCase().includes(name),
    );
    return POSITIONS_BY_SUBURB[suburb] ?? null;
  },
};
