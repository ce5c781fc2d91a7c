import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDevice } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { fitRegion, panAboveSheet } from '../../../domain/mapRegion';
import { buildClusterIndex, listClusters } from '../../../domain/vehicleClusters';
import { buildMarkers } from './buildMarkers';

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

  function openMarker({ liveVehicles: members, isOneSpot }) {
    if (members.length === 1) onSelect(members[0]);
    else if (isOneSpot) onOpenSpot(members);
    else fitVehicles(members);
  }

  return (
    <FleetMap
      ref={mapRef}
      initialRegion={region}
      markers={buildMarkers(clusters, selectedVehicle)}
      padding={padding}
      isDark={isDark}
      onRegionChange={setRegion}
      onMarkerPress={openMarker}
      onPress={onPress}
    />
  );
}
