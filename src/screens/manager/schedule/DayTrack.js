import { useWindowDimensions, View } from 'react-native';
import { Icon, Text } from '../../../components/ui';
import { useStyles, useTheme } from '../../../context/ThemeContext';
import { COMPACT_FONT_SCALE_LIMIT, sizes, spacing } from '../../../theme/tokens';
import { formatHour } from './scheduleLabels';

export const TRACK_HEIGHT = 32;
export const TRACK_RADIUS = 8;
// The page margin and the row's padding, on both sides.
const TRACK_INSET = 4 * spacing.lg;
// An estimate, because measuring every label would make rows jump while the list scrolls.
const LABEL_CHARACTER_WIDTH = 6.4;
const LABEL_PADDING = 6;
const ICON_WIDTH = 18;

const toPercent = (fraction) => `${fraction * 100}%`;

export function DayAxis({ scale }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.axis}>
      {scale.marks.map(({ fraction, timeOfDay }) => (
        <Text
          key={timeOfDay}
          variant="meta"
          color="secondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={[styles.axisLabel, { left: toPercent(fraction) }]}
        >
          {formatHour(timeOfDay)}
        </Text>
      ))}
    </View>
  );
}

export function DayTrack({ scale, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.track}>
      {scale.marks.slice(1).map(({ fraction, timeOfDay }) => (
        <View key={timeOfDay} style={[styles.gridLine, { left: toPercent(fraction) }]} />
      ))}
      {children}
    </View>
  );
}

/** Covers the track between two fractions of the day. */
export function TrackLabel({ start = 0, end = 1, isRightAligned = false, icon, label, tone }) {
  const styles = useStyles(createStyles);
  const position = { left: toPercent(start), right: toPercent(1 - end) };
  return (
    <View style={[styles.label, position, isRightAligned && styles.rightAligned]}>
      {icon ? <Icon name={icon} size={14} color={tone} /> : null}
      <Text
        variant="caption"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {label}
      </Text>
    </View>
  );
}

/** The label goes inside the bar when it fits, and otherwise in the widest space. */
function useLabelPosition({ start, end }, { icon, label }) {
  const { width, fontScale } = useWindowDimensions();
  const trackWidth = Math.min(width, sizes.maxContentWidth) - TRACK_INSET;
  const textWidth =
    label.length * LABEL_CHARACTER_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE_LIMIT);
  const labelFraction = (textWidth + 2 * LABEL_PADDING + (icon ? ICON_WIDTH : 0)) / trackWidth;
  if (end - start >= Math.min(labelFraction, Math.max(start, 1 - end))) return { start, end };
  return start > 1 - end ? { end: start, isRightAligned: true } : { start: end };
}

/** A bar has a square end where its shift continues into another day. */
export function ShiftBar({ span, appearance }) {
  const styles = useStyles(createStyles);
  const { fill, text } = useTheme().colors.tones[appearance.tone];
  const labelPosition = useLabelPosition(span, appearance);
  return (
    <>
      <View
        style={[
          styles.bar,
          { left: toPercent(span.start), width: toPercent(span.end - span.start) },
          { backgroundColor: fill, borderColor: text },
          span.startsEarlier && styles.openStart,
          span.endsLater && styles.openEnd,
        ]}
      />
      <TrackLabel {...labelPosition} {...appearance} />
    </>
  );
}

const createStyles = (colors) => ({
  axis: { height: 36, marginHorizontal: spacing.lg, justifyContent: 'center' },
  axisLabel: { position: 'absolute' },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_RADIUS, backgroundColor: colors.page },
  gridLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.outline },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: spacing.xs,
    borderWidth: 1,
    borderRadius: TRACK_RADIUS,
  },
  openStart: { borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  openEnd: { borderRightWidth: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  label: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: LABEL_PADDING,
  },
  rightAligned: { justifyContent: 'flex-end' },
});
