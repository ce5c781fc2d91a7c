/** @typedef {import('./schema').components['schemas']} Schemas */

const formatPoint = ({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`;

/** @returns {Promise<Schemas['TruckRoute']>} */
export function getRoute(client, { origin, destination, shiftId }) {
  const params = {
    from: formatPoint(origin),
    to: formatPoint(destination),
    shiftId,
    heading: origin.heading === null ? undefined : Math.round(origin.heading),
  };
  return client.get('/route', { params });
}
