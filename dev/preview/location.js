import { permissions } from './permissions';

const DEPOT_POSITION = { lat: -33.8024, lng: 150.8513 };

/** The phone is at the depot. Store {lat, lng} as JSON under `position` to move it. */
async function getPosition() {
  if ((await permissions.getStatus('location')) !== 'granted') return null;
  return JSON.parse(localStorage.getItem('position')) ?? DEPOT_POSITION;
}

export const location = { getRecentPosition: getPosition, getCurrentPosition: getPosition };
