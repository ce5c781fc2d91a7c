import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

const CAMERA_ANIMATION_MS = 350;
const VIEW_TRACKING_MS = 500;
// Apple Maps ignores anchor, and centres the view by default.
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

function toNativeRegion({ lat, lng, latDelta, lngDelta }) {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function fromNativeRegion({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta: longitudeDelta };
}

function FleetMarker({ marker, onPress }) {
  const { lat, lng, label, view, viewKey, zIndex } = marker;
  const markerRef = useRef(null);
  const [drawnViewKey, setDrawnViewKey] = useState(null);

  // Google Maps keeps redrawing a tracked view into a bitmap, so it is tracked only after a change.
  useEffect(() => {
    const timer = setTimeout(() => {
      setDrawnViewKey(viewKey);
      // Tracking detects a change of layout or position, but not one of colour alone.
      markerRef.current?.redraw();
    }, VIEW_TRACKING_MS);
    return () => clearTimeout(timer);
  }, [viewKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTRE_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={drawnViewKey !== viewKey}
      accessibilityRole="button"
      accessibilityLabel={label}
      stopPropagation
      onPress={() => onPress(marker)}
    >
      {view}
    </Marker>
  );
}

function NativeMap({
  ref,
  initialRegion,
  markers,
  padding,
  isDark,
  onRegionChange,
  onMarkerPress,
  onPress,
}) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(ref, () => ({
    showRegion: (region) =>
      mapRef.current.animateToRegion(toNativeRegion(region), CAMERA_ANIMATION_MS),
  }));

  // The padding is set once the native map exists, so initialRegion is fitted again inside it.
  const initialRegionRef = useRef(initialRegion);
  useEffect(() => {
    if (isReady) mapRef.current.animateToRegion(toNativeRegion(initialRegionRef.current), 0);
  }, [isReady]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(initialRegion)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onRegionChange(fromNativeRegion(region))}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress()}
    >
      {markers.map((marker) => (
        <FleetMarker key={marker.id} marker={marker} onPress={onMarkerPress} />
      ))}
    </MapView>
  );
}

/**
 * The phone's own map. It fills its parent, and its camera moves only by gesture or ref.showRegion.
 *
 * @param {object} props
 * @param {import('../domain/mapRegion').MapRegion} props.initialRegion
 * @param {{id: string, lat: number, lng: number, label: string, view: JSX.Element, viewKey: string, zIndex: number}[]} props.markers
 *   view is centred on the position. viewKey must change whenever view looks different.
 * @param {{top: number, bottom: number}} props.padding The heights that overlays cover.
 */
export function FleetMap(props) {
  // Android reads userInterfaceStyle only when it creates the map.
  return <NativeMap key={String(props.isDark)} {...props} />;
}
