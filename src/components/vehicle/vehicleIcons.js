export const VEHICLE_ICONS = {
  rigid: 'truck-outline',
  prime_mover: 'truck-flatbed',
  trailer: 'truck-trailer',
};
