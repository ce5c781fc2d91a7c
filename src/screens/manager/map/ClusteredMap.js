import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDevice } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { fitRegion, panAboveSheet } from '../../../domain/mapRegion';
import { buildClusterIndex, listClusters } from '../../../domain/vehicleClusters';
import { buildClusterMarker, buildVehicleMarker } from './buildMarkers';

function listPositions(liveVehicles) {
  return liveVehicles.map(({ position }) => position).filter(Boolean);
}

/**
 * Shows liveVehicles as markers and clusters. ref has fitVehicles(liveVehicles) and panTo(position).
 *
 * @param {object} props
 * @param {object} [props.selectedVehicle] Always has its own marker.
 * @param {(liveVehicles: object[]) => void} props.onOpenSpot For a cluster that zoom cannot split.
 */
export function ClusteredMap({
  ref,
  liveVehicles,
  selectedVehicle,
  padding,
  onSelect,
  onOpenSpot,
  onPress,
}) {
  const { FleetMap } = useDevice();
  const { isDark } = useTheme();
  const { width } = useWindowDimensions();
  const mapRef = useRef(null);
  const [region, setRegion] = useState(() => fitRegion(listPositions(liveVehicles)));
  const selectedId = selectedVehicle?.id;

  const index = useMemo(
    () => buildClusterIndex(liveVehicles.filter(({ id }) => id !== selectedId)),
    [liveVehicles, selectedId],
  );
  const clusters = useMemo(() => listClusters(index, region, width), [index, region, width]);

  function fitVehicles(vehiclesToFit) {
    const positions = listPositions(vehiclesToFit);
    if (positions.length > 0) mapRef.current?.showRegion(fitRegion(positions));
  }

  useImperativeHandle(ref, () => ({
    fitVehicles,
    panTo: (position) => mapRef.current?.showRegion(panAboveSheet(region, position)),
  }));

  function buildMarker(cluster) {
    const members = cluster.liveVehicles;
    if (members.length === 1) {
      return buildVehicleMarker(members[0], { onPress: () => onSelect(members[0]) });
    }
    const openCluster = () => (cluster.isOneSpot ? onOpenSpot(members) : fitVehicles(members));
    return buildClusterMarker(cluster, { onPress: openCluster });
  }

  const selectedMarker =
    selectedVehicle?.position &&
    buildVehicleMarker(selectedVehicle, {
      isSelected: true,
      onPress: () => onSelect(selectedVehicle),
    });

  return (
    <FleetMap
      ref={mapRef}
      initialRegion={region}
      markers={[...clusters.map(buildMarker), selectedMarker].filter(Boolean)}
      padding={padding}
      isDark={isDark}
      onRegionChange={setRegion}
      onPress={onPress}
    />
  );
}
