import { fitRegion } from './mapRegion';
import { buildClusterIndex, listClusters } from './vehicleClusters';

const MAP_WIDTH = 390;
const STATE_REGION = { lat: -33, lng: 150, latDelta: 8, lngDelta: 5 };
const DEPOT = { lat: -33.8, lng: 150.85 };
const NEAR_DEPOT = { lat: -33.8, lng: 150.86 };

function clusterPositions(positions, region) {
  const index = buildClusterIndex(positions.map((position) => ({ position })));
  return listClusters(index, region, MAP_WIDTH);
}

test('clusters vehicles that are close at this zoom', () => {
  const clusters = clusterPositions([DEPOT, NEAR_DEPOT], STATE_REGION);

  expect(clusters).toMatchObject([{ liveVehicles: { length: 2 }, isOneSpot: false }]);
});

test('splits a cluster in the region that fits its members', () => {
  const positions = [DEPOT, NEAR_DEPOT];

  expect(clusterPositions(positions, fitRegion(positions))).toHaveLength(2);
});

test.each([0.1, 0.13, 0.17])('clusters vehicles 60 pt apart on a map %p° wide', (lngDelta) => {
  const neighbour = { ...DEPOT, lng: DEPOT.lng + (lngDelta * 60) / MAP_WIDTH };

  const clusters = clusterPositions([DEPOT, neighbour], { ...DEPOT, latDelta: lngDelta, lngDelta });

  expect(clusters).toHaveLength(1);
});

test('keeps vehicles at one spot clustered at the closest zoom', () => {
  const clusters = clusterPositions([DEPOT, DEPOT], { ...DEPOT, latDelta: 1e-4, lngDelta: 1e-4 });

  expect(clusters).toMatchObject([{ isOneSpot: true }]);
});

test('omits vehicles far outside the region or with no position', () => {
  expect(clusterPositions([{ lat: -31.95, lng: 115.86 }, null], STATE_REGION)).toEqual([]);
});

test('represents 1,000 vehicles with fewer than 100 clusters', () => {
  const positions = Array.from({ length: 1000 }, (_, index) => ({
    lat: -35 + (index % 40) / 10,
    lng: 148 + Math.floor(index / 40) / 8,
  }));

  const clusters = clusterPositions(positions, fitRegion(positions));

  expect(clusters.length).toBeLessThan(100);
  expect(clusters.flatMap(({ liveVehicles }) => liveVehicles)).toHaveLength(1000);
});
