import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import MapView, { Marker } from 'react-native-maps';
import { FleetMap } from './FleetMap';

const mockAnimateToRegion = jest.fn();
const mockRedraw = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  function MockMapView({ ref, children }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return children;
  }
  function MockMarker({ ref }) {
    useImperativeHandle(ref, () => ({ redraw: mockRedraw }));
    return null;
  }
  return { __esModule: true, default: MockMapView, Marker: MockMarker };
});

const REGION = { lat: -33.8, lng: 150.9, latDelta: 2, lngDelta: 1 };
const NATIVE_REGION = { latitude: -33.8, longitude: 150.9, latitudeDelta: 2, longitudeDelta: 1 };
const MARKER = { id: 'truck', lat: -33.8, lng: 150.9, view: null, viewKey: 'driving' };

function buildMap(props) {
  const padding = { top: 120, bottom: 80 };
  return (
    <FleetMap initialRegion={REGION} markers={[]} padding={padding} isDark={false} {...props} />
  );
}

const getMap = () => screen.UNSAFE_getByType(MapView);
const getMarker = () => screen.UNSAFE_getByType(Marker);

function renderDrawnMarker() {
  render(buildMap({ markers: [MARKER] }));
  act(() => jest.runOnlyPendingTimers());
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('animates the camera to the region given to showRegion', () => {
  const ref = createRef();
  render(buildMap({ ref }));

  ref.current.showRegion(REGION);

  expect(mockAnimateToRegion).toHaveBeenCalledWith(NATIVE_REGION, expect.any(Number));
});

test('reports the region after the camera has moved', () => {
  const onRegionChange = jest.fn();
  render(buildMap({ onRegionChange }));

  fireEvent(getMap(), 'regionChangeComplete', NATIVE_REGION);

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

test('applies the padding once the map is ready', () => {
  render(buildMap());

  fireEvent(getMap(), 'mapReady');

  expect(getMap().props.mapPadding).toEqual({ top: 120, bottom: 80, left: 0, right: 0 });
});

test('creates a new map when the theme changes', () => {
  render(buildMap());
  const lightMap = getMap();

  screen.rerender(buildMap({ isDark: true }));

  expect(getMap() === lightMap).toBe(false);
  expect(getMap().props.userInterfaceStyle).toBe('dark');
});

test('reports which marker was pressed', () => {
  const onMarkerPress = jest.fn();
  render(buildMap({ markers: [MARKER], onMarkerPress }));

  getMarker().props.onPress({ nativeEvent: {} });

  expect(onMarkerPress).toHaveBeenCalledWith(MARKER);
});

test('does not report a press on a marker as a press on the map', () => {
  const onPress = jest.fn();
  render(buildMap({ onPress }));

  getMap().props.onPress({ nativeEvent: { action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});

test('does not track the view of a marker that only moves', () => {
  renderDrawnMarker();

  screen.rerender(buildMap({ markers: [{ ...MARKER, lat: -34 }] }));

  expect(getMarker().props).toMatchObject({
    coordinate: { latitude: -34 },
    tracksViewChanges: false,
  });
});

test('tracks the view again when viewKey changes', () => {
  renderDrawnMarker();

  screen.rerender(buildMap({ markers: [{ ...MARKER, viewKey: 'stale' }] }));

  expect(getMarker().props.tracksViewChanges).toBe(true);
});

test('redraws the marker after viewKey changes', () => {
  renderDrawnMarker();
  mockRedraw.mockClear();

  screen.rerender(buildMap({ markers: [{ ...MARKER, viewKey: 'overdue' }] }));
  act(() => jest.runOnlyPendingTimers());

  expect(mockRedraw).toHaveBeenCalledTimes(1);
});
