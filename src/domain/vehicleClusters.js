import Supercluster from 'supercluster';
import { getZoom, TILE_SIZE } from './mapRegion';

// In points: the height of a marker with its rego, so that neither covers a neighbour's.
const CLUSTER_RADIUS = 66;
// Here CLUSTER_RADIUS is about 130 m. Vehicles that are still clustered share one spot.
const MAX_ZOOM = 16;

/** Indexes the vehicles that have a position. */
export function buildClusterIndex(liveVehicles) {
  const points = liveVehicles
    .filter(({ position }) => position)
    .map((liveVehicle) => ({
      type: 'Feature',
      properties: { liveVehicle },
      geometry: {
        type: 'Point',
        coordinates: [liveVehicle.position.lng, liveVehicle.position.lat],
      },
    }));
  const options = { radius: CLUSTER_RADIUS, extent: TILE_SIZE, maxZoom: MAX_ZOOM };
  return new Supercluster(options).load(points);
}

/**
 * Returns the clusters in region and half a region around it; a lone vehicle is a cluster of one.
 *
 * @returns {{lat: number, lng: number, liveVehicles: object[], isOneSpot: boolean}[]}
 */
export function listClusters(index, region, mapWidth) {
  const { lat, lng, latDelta, lngDelta } = region;
  const bounds = [lng - lngDelta, lat - latDelta, lng + lngDelta, lat + latDelta];
  // Rounding up would leave markers closer on screen than CLUSTER_RADIUS.
  const zoom = Math.min(Math.floor(getZoom(region, mapWidth)), MAX_ZOOM);

  return index.getClusters(bounds, zoom).map((feature) => {
    const { cluster: isCluster, cluster_id: clusterId } = feature.properties;
    const leaves = isCluster ? index.getLeaves(clusterId, Infinity) : [feature];
    return {
      lng: feature.geometry.coordinates[0],
      lat: feature.geometry.coordinates[1],
      liveVehicles: leaves.map(({ properties }) => properties.liveVehicle),
      isOneSpot: !isCluster || index.getClusterExpansionZoom(clusterId) > MAX_ZOOM,
    };
  });
}
