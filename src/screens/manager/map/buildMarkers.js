import { formatCount } from '../../../utils/format';
import { describeStaleness, LIVE_STATUS_BADGES } from './liveLabels';
import { ClusterMarkerView, VehicleMarkerView } from './MarkerViews';

const Z_INDEXES = { vehicle: 1, cluster: 2, selected: 3 };

function buildVehicleMarker(liveVehicle, { isSelected }) {
  const { id, isStale, vehicle, position, status } = liveVehicle;
  const staleLabel = describeStaleness(liveVehicle);
  const headingDeg = status === 'drive' ? position.headingDeg : null;
  const viewProps = { rego: vehicle.rego, status, headingDeg, isStale, isSelected };
  const statusLabel = status !== 'stale' && LIVE_STATUS_BADGES[status].label;
  return {
    id,
    lat: position.lat,
    lng: position.lng,
    label: [vehicle.rego, statusLabel, staleLabel].filter(Boolean).join(', '),
    view: <VehicleMarkerView {...viewProps} />,
    viewKey: JSON.stringify(viewProps),
    zIndex: isSelected ? Z_INDEXES.selected : Z_INDEXES.vehicle,
    liveVehicles: [liveVehicle],
  };
}

function hasProblem({ status, isStale, driver }) {
  const isDanger = LIVE_STATUS_BADGES[status].tone === 'danger';
  // Tracking stops when a shift ends, so a stale ping is a problem only during one.
  return isDanger || status === 'fatigue_warn' || (isStale && driver !== null);
}

function buildClusterMarker({ lat, lng, liveVehicles, isOneSpot }) {
  const problemCount = liveVehicles.filter(hasProblem).length;
  const viewProps = { count: liveVehicles.length, hasProblem: problemCount > 0 };
  const countLabel = formatCount(liveVehicles.length, 'truck');
  return {
    // Supercluster's ids change with each index; a member's id keeps the native marker alive.
    id: `cluster-${liveVehicles[0].id}`,
    lat,
    lng,
    label: problemCount > 0 ? `${countLabel}, ${problemCount} to check` : countLabel,
    view: <ClusterMarkerView {...viewProps} />,
    viewKey: JSON.stringify(viewProps),
    zIndex: Z_INDEXES.cluster,
    liveVehicles,
    isOneSpot,
  };
}

/** Returns FleetMap's markers. Each also holds the liveVehicles that it stands for. */
export function buildMarkers(clusters, selectedVehicle) {
  const markers = clusters.map((cluster) =>
    cluster.liveVehicles.length === 1
      ? buildVehicleMarker(cluster.liveVehicles[0], { isSelected: false })
      : buildClusterMarker(cluster),
  );
  if (!selectedVehicle?.position) return markers;
  return [...markers, buildVehicleMarker(selectedVehicle, { isSelected: true })];
}
