import { memo, useId, useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/tokens';
import { Icon, Touchable } from '../ui';
import { Combination } from './Combination';
import { frameUnit, layOutCombination } from './vehicleLayout';

const DIAGRAM_HEIGHT = 114;
const UNMEASURED_WIDTH = 324;
const FADE_FRACTION = 0.06;
const MARKER_SIZE = 26;
const MARKER_TARGET_SIZE = 34;

const MARKER_STATES = {
  unanswered: { description: 'not checked' },
  current: { description: 'next to check', tone: 'primary', icon: 'record' },
  pass: { description: 'passed', tone: 'success', icon: 'check-bold' },
  defect: { description: 'defect', tone: 'danger', icon: 'exclamation-thick' },
  na: { description: 'not applicable', tone: 'neutral', icon: 'minus-thick' },
};

// Fades a neighbouring vehicle into the card where the frame cuts it off.
function EdgeFade({ x, width, height }) {
  const gradientId = useId();
  const { card } = useTheme().colors;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset={0} stopColor={card} />
          <Stop offset={FADE_FRACTION} stopColor={card} stopOpacity={0} />
          <Stop offset={1 - FADE_FRACTION} stopColor={card} stopOpacity={0} />
          <Stop offset={1} stopColor={card} />
        </LinearGradient>
      </Defs>
      <Rect x={x} width={width} height={height} fill={`url(#${gradientId})`} />
    </>
  );
}

// Memoised, because the markers over it change with every answer.
const Drawing = memo(function Drawing({ layout, activeIndex, left, scale, viewWidth }) {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={DIAGRAM_HEIGHT}
      viewBox={`${left} 0 ${viewWidth / scale} ${DIAGRAM_HEIGHT / scale}`}
    >
      <Combination layout={layout} activeIndex={activeIndex} />
      <EdgeFade x={left} width={viewWidth / scale} height={DIAGRAM_HEIGHT / scale} />
    </Svg>
  );
});

function Marker({ marker, x, y, onPress }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { description, tone, icon } = MARKER_STATES[marker.state];
  return (
    <Touchable
      aria-label={`${marker.label}, ${description}`}
      hitSlop={7}
      onPress={onPress}
      style={[styles.target, { left: x - MARKER_TARGET_SIZE / 2, top: y - MARKER_TARGET_SIZE / 2 }]}
    >
      {tone ? (
        <View
          style={[
            styles.marker,
            { backgroundColor: colors.tones[tone].dot },
            marker.state === 'current' && styles.current,
          ]}
        >
          <Icon name={icon} size={15} color={colors.card} />
        </View>
      ) : (
        <View style={styles.unanswered} />
      )}
    </Touchable>
  );
}

export function VehicleDiagram({ types, activeIndex = 0, markers, onMarkerPress }) {
  const styles = useStyles(createStyles);
  const [viewWidth, setViewWidth] = useState(UNMEASURED_WIDTH);
  const layout = useMemo(() => layOutCombination(types), [types]);
  const activeUnit = layout.units[activeIndex];
  if (!activeUnit) return null;

  const { scale, left } = frameUnit({ activeUnit, combinationLength: layout.length, viewWidth });

  // A screen that is covered by another can report a width of 0.
  const handleLayout = (event) => setViewWidth(event.nativeEvent.layout.width || UNMEASURED_WIDTH);

  return (
    <View onLayout={handleLayout} style={styles.diagram}>
      <Drawing
        layout={layout}
        activeIndex={activeIndex}
        left={left}
        scale={scale}
        viewWidth={viewWidth}
      />
      {markers
        .filter(({ code }) => Object.hasOwn(activeUnit.markers, code))
        .map((marker) => {
          const [x, y] = activeUnit.markers[marker.code];
          return (
            <Marker
              key={marker.code}
              marker={marker}
              x={(activeUnit.x + x - left) * scale}
              y={y * scale}
              onPress={() => onMarkerPress?.(marker.code)}
            />
          );
        })}
    </View>
  );
}

const createStyles = (colors) => ({
  diagram: { height: DIAGRAM_HEIGHT },
  target: {
    position: 'absolute',
    width: MARKER_TARGET_SIZE,
    height: MARKER_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.card,
  },
  current: { boxShadow: `0 0 0 3px ${colors.drawing.detail}` },
  unanswered: {
    width: 18,
    height: 18,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.inputOutline,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 2px ${colors.card}`,
  },
});
