export const geocoder = {};
