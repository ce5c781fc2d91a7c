import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { TILE_SIZE } from '../../src/domain/mapRegion';
import { fontFamilies } from '../../src/theme/tokens';
import { HIGHWAYS, LAND, TOWNS } from './mapOutline';

const LIGHT_PALETTE = { water: '#C5DAF0', land: '#E8EBE4', road: '#FFFFFF', town: '#555E74' };
const DARK_PALETTE = { water: '#101C30', land: '#232A31', road: '#3E4853', town: '#A9B1BD' };
const MIN_SCALE = TILE_SIZE * 2 ** 3;
const MAX_SCALE = TILE_SIZE * 2 ** 18;
const WHEEL_PIXELS_PER_ZOOM = 300;
const MAX_TAP_DISTANCE = 5;
const RADIANS_PER_DEGREE = Math.PI / 180;

// The camera is a Web Mercator point, with x and y in [0, 1], and the world's width in pixels.
function projectPosition({ lat, lng }) {
  const y = 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return { x: lng / 360 + 0.5, y };
}

function getLat(y) {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

function clampScale(scale) {
  return Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));
}

function fitCamera({ lat, lng, latDelta, lngDelta }, viewport) {
  const north = projectPosition({ lat: lat + latDelta / 2, lng });
  const south = projectPosition({ lat: lat - latDelta / 2, lng });
  const scale = Math.min((viewport.width * 360) / lngDelta, viewport.height / (south.y - north.y));
  return { x: north.x, y: (north.y + south.y) / 2, scale: clampScale(scale) };
}

function getRegion({ x, y, scale }, viewport) {
  const [north, south] = [-1, 1].map((sign) => getLat(y + (sign * viewport.height) / 2 / scale));
  return {
    lat: (north + south) / 2,
    lng: (x - 0.5) * 360,
    latDelta: north - south,
    lngDelta: (viewport.width * 360) / scale,
  };
}

function Outline({ palette, zoom, toPixel }) {
  const toPoints = (line) => line.map((position) => toPixel(position).join()).join(' ');
  return (
    <svg aria-hidden width="100%" height="100%" strokeLinejoin="round" strokeLinecap="round">
      {LAND.map((line, index) => (
        <polygon key={index} points={toPoints(line)} fill={palette.land} />
      ))}
      <g fill="none" stroke={palette.road} strokeWidth={Math.max(1, zoom - 3.5)}>
        {HIGHWAYS.map((line, index) => (
          <polyline key={index} points={toPoints(line)} />
        ))}
      </g>
      <g fill={palette.town} fontFamily={fontFamilies.semiBold} fontSize={11}>
        {TOWNS.filter(([, , , minZoom]) => zoom >= minZoom).map(([name, lng, lat]) => (
          <g key={name} transform={`translate(${toPixel({ lat, lng })})`}>
            <circle r={2} />
            <text x={5} y={4}>
              {name}
            </text>
          </g>
        ))}
      </g>
    </svg>
  );
}

/** Stands in for src/device/FleetMap.js. Drag to pan; scroll, pinch or double-click to zoom. */
export function FleetMap({
  ref,
  initialRegion,
  markers,
  padding,
  isDark,
  onRegionChange,
  onMarkerPress,
  onPress,
}) {
  const { width, height } = useWindowDimensions();
  const viewport = { width, height: height - padding.top - padding.bottom };
  const centre = { x: width / 2, y: padding.top + viewport.height / 2 };
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const [camera, setCamera] = useState(() => fitCamera(initialRegion, viewport));
  const pointersRef = useRef(new Map());
  const dragDistanceRef = useRef(0);

  useImperativeHandle(ref, () => ({
    showRegion: (region) => setCamera(fitCamera(region, viewport)),
  }));

  const reportRegion = useEffectEvent(() => onRegionChange(getRegion(camera, viewport)));
  useEffect(() => reportRegion(), [camera]);

  function toPixel(position) {
    const { x, y } = projectPosition(position);
    return [centre.x + (x - camera.x) * camera.scale, centre.y + (y - camera.y) * camera.scale];
  }

  function zoomAt({ clientX, clientY }, factor) {
    setCamera(({ x, y, scale }) => {
      const nextScale = clampScale(scale * factor);
      const shift = 1 / scale - 1 / nextScale;
      return {
        x: x + (clientX - centre.x) * shift,
        y: y + (clientY - centre.y) * shift,
        scale: nextScale,
      };
    });
  }

  function handlePointerDown({ currentTarget, pointerId, clientX, clientY }) {
    currentTarget.setPointerCapture(pointerId);
    pointersRef.current.set(pointerId, { clientX, clientY });
    dragDistanceRef.current = 0;
  }

  function handlePointerMove({ pointerId, clientX, clientY }) {
    const previous = pointersRef.current.get(pointerId);
    if (!previous) return;
    const current = { clientX, clientY };
    const [, other] = [...pointersRef.current].find(([id]) => id !== pointerId) ?? [];
    const [deltaX, deltaY] = [clientX - previous.clientX, clientY - previous.clientY];
    pointersRef.current.set(pointerId, current);
    dragDistanceRef.current += Math.hypot(deltaX, deltaY);
    if (other) {
      const getSpan = (point) =>
        Math.hypot(point.clientX - other.clientX, point.clientY - other.clientY) || 1;
      zoomAt(other, getSpan(current) / getSpan(previous));
    } else {
      setCamera(({ x, y, scale }) => ({ x: x - deltaX / scale, y: y - deltaY / scale, scale }));
    }
  }

  return (
    <div
      data-testid="fleet-map"
      style={{ ...FILL_STYLE, background: palette.water }}
      onWheel={(event) => zoomAt(event, 2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM))}
    >
      <div
        style={{ ...FILL_STYLE, cursor: 'grab', touchAction: 'none' }}
        onPointerDown={handlePointerDown}
        onPointerMove={handlePointerMove}
        onLostPointerCapture={({ pointerId }) => pointersRef.current.delete(pointerId)}
        onClick={() => dragDistanceRef.current < MAX_TAP_DISTANCE && onPress()}
        onDoubleClick={(event) => zoomAt(event, 2)}
      >
        <Outline palette={palette} zoom={Math.log2(camera.scale / TILE_SIZE)} toPixel={toPixel} />
      </div>
      {markers.map((marker) => {
        const [left, top] = toPixel(marker);
        return (
          <button
            key={marker.id}
            type="button"
            aria-label={marker.label}
            style={{ ...MARKER_STYLE, left, top, zIndex: marker.zIndex }}
            onClick={() => onMarkerPress(marker)}
          >
            {marker.view}
          </button>
        );
      })}
    </div>
  );
}

const FILL_STYLE = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  isolation: 'isolate',
  userSelect: 'none',
};

const MARKER_STYLE = {
  position: 'absolute',
  width: 'max-content',
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
  transform: 'translate(-50%, -50%)',
};
