import { View } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import { STOP_STATUS_BADGES } from '../utils/stopLabels';
import { Icon, Row, Text } from './ui';

const MARKER_SIZE = 34;
const OUTCOME_ICONS = { delivered: 'check', failed: 'close' };

/** A stop's marker and the line to the next one, beside its card. */
export function StopTimelineRow({ stop, number, isCurrent, isLast, children }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const tone = isCurrent ? 'primary' : STOP_STATUS_BADGES[stop.status].tone;
  const icon = OUTCOME_ICONS[stop.status];

  return (
    <Row align="stretch">
      <View style={styles.rail}>
        <View style={[styles.marker, { backgroundColor: colors.tones[tone].fill }]}>
          {icon ? (
            <Icon name={icon} size={20} color={tone} />
          ) : (
            <Text variant="bodyStrong" color={tone} maxFontSizeMultiplier={1}>
              {number}
            </Text>
          )}
        </View>
        {isLast ? null : <View style={styles.connector} />}
      </View>
      {children}
    </Row>
  );
}

const createStyles = (colors) => ({
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.md },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  // The negative margin spans the gap between rows and the next rail's padding.
  connector: {
    flex: 1,
    width: 2,
    marginBottom: spacing.xs - 2 * spacing.md,
    backgroundColor: colors.tones.neutral.outline,
  },
});
