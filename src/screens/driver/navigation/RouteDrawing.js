import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Polyline,
  Rect,
  Stop,
  Text as SvgText,
} from 'react-native-svg';
import { Text } from '../../../components/ui';
import { useTheme } from '../../../context/ThemeContext';
import { getNextStep } from '../../../domain/navigation/path';
import { layOutRoute } from '../../../domain/navigation/view';
import { fontFamilies, radii, spacing } from '../../../theme/tokens';

const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
const TRUCK_ARROW = 'M0 -20 L16 17 L0 9 L-16 17 Z';
const LABEL_GAP = 24;
const LABEL_HEIGHT = 24;
const MIN_LABEL_WIDTH = 80;
const RIGHT_TURNS = ['slight_right', 'right', 'u_turn'];

const formatPoints = (points) =>
  points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');

function isInView({ x, y }, { width, height }) {
  return x > 0 && x < width && y > 0 && y < height;
}

/** Fades the line out at the top and bottom, where it would otherwise be cut off. */
function EdgeFade({ size }) {
  const { colors } = useTheme();
  return (
    <>
      <Defs>
        <LinearGradient id="edge-fade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.page} stopOpacity={1} />
          <Stop offset="0.08" stopColor={colors.page} stopOpacity={0} />
          <Stop offset="0.92" stopColor={colors.page} stopOpacity={0} />
          <Stop offset="1" stopColor={colors.page} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect {...size} fill="url(#edge-fade)" />
    </>
  );
}

/** Places text beside a marker, on the preferred side when it has room. */
function MarkerLabel({ point, size, text, prefersLeft }) {
  const { colors } = useTheme();
  if (!text || !isInView(point, size)) return null;
  const minRoom = LABEL_GAP + MIN_LABEL_WIDTH;
  const isOnLeft = prefersLeft ? point.x > minRoom : size.width - point.x < minRoom;
  const bounds = isOnLeft
    ? { left: spacing.sm, right: size.width - point.x + LABEL_GAP, alignItems: 'flex-end' }
    : { left: point.x + LABEL_GAP, right: spacing.sm, alignItems: 'flex-start' };
  return (
    <View style={[styles.label, bounds, { top: point.y - LABEL_HEIGHT / 2 }]}>
      <Text
        variant="label"
        numberOfLines={2}
        align={isOnLeft ? 'right' : 'left'}
        allowFontScaling={false}
        style={[styles.labelText, { backgroundColor: colors.page }]}
      >
        {text}
      </Text>
    </View>
  );
}

function RouteLayers({ stop, path, progress, size }) {
  const { colors } = useTheme();
  const { behind, ahead, truck, turn, destination } = layOutRoute(path, progress, size);
  const aheadPoints = formatPoints(ahead);
  const { manoeuvre, streetName } = getNextStep(path, progress.alongM);

  return (
    <>
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <G {...LINE_PROPS}>
          <Polyline points={formatPoints(behind)} stroke={colors.outline} strokeWidth={12} />
          <Polyline points={aheadPoints} stroke={colors.tones.primary.outline} strokeWidth={24} />
          <Polyline points={aheadPoints} stroke={colors.accent} strokeWidth={12} />
        </G>
        <EdgeFade size={size} />
        {turn ? (
          <Circle
            cx={turn.x}
            cy={turn.y}
            r={9}
            fill={colors.onPrimaryFill}
            stroke={colors.accent}
            strokeWidth={3}
          />
        ) : null}
        {destination && isInView(destination, size) ? (
          <G transform={`translate(${destination.x} ${destination.y})`}>
            <Circle r={17} fill={colors.text} />
            <SvgText
              y={6}
              textAnchor="middle"
              fontFamily={fontFamilies.heading}
              fontSize={17}
              fill={colors.page}
            >
              {String(stop.seq ?? '')}
            </SvgText>
          </G>
        ) : null}
        {truck ? (
          <G transform={`translate(${truck.x} ${truck.y})`}>
            <Circle r={32} fill={colors.accent} opacity={0.22} />
            <Path
              d={TRUCK_ARROW}
              fill={colors.text}
              stroke={colors.page}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
          </G>
        ) : null}
      </Svg>
      {turn ? (
        <MarkerLabel
          point={turn}
          prefersLeft={RIGHT_TURNS.includes(manoeuvre)}
          size={size}
          text={streetName}
        />
      ) : null}
      {destination ? (
        <MarkerLabel
          point={destination}
          prefersLeft={destination.x > size.width / 2}
          size={size}
          text={stop.siteName}
        />
      ) : null}
    </>
  );
}

export function RouteDrawing(props) {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Route to ${props.stop.siteName}`}
      onLayout={handleLayout}
      style={styles.drawing}
    >
      {size ? <RouteLayers {...props} size={size} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1, marginTop: spacing.sm, overflow: 'hidden' },
  label: { position: 'absolute' },
  labelText: { paddingHorizontal: spacing.xs, paddingVertical: 2, borderRadius: radii.plate },
});
