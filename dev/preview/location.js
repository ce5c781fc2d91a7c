import { permissions } from './permissions';

const DEPOT_POSITION = { lat: -33.8024, lng: 150.8513 };

async function getPosition() {
  return (await permissions.getStatus('location')) === 'granted' ? DEPOT_POSITION : null;
}

export const location = { getRecentPosition: getPosition, getCurrentPosition: getPosition };
