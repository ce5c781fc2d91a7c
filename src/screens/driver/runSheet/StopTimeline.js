import { View } from 'react-native';
import { Icon, ProgressBar, Row, Stack, Text } from '../../../components/ui';
import { useStyles, useTheme } from '../../../context/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';
import { formatKm, formatWeekday, joinDetails } from '../../../utils/format';
import { describeProgress, STOP_STATUS_BADGES } from '../../../utils/stopLabels';
import { StopCard } from './StopCard';

const MARKER_SIZE = 34;
const OUTCOME_ICONS = { delivered: 'check', failed: 'close' };

function StopMarker({ stop, number, isCurrent }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const tone = isCurrent ? 'primary' : STOP_STATUS_BADGES[stop.status].tone;
  const icon = OUTCOME_ICONS[stop.status];
  return (
    <View style={[styles.marker, { backgroundColor: colors.tones[tone].fill }]}>
      {icon ? (
        <Icon name={icon} size={20} color={tone} />
      ) : (
        <Text variant="bodyStrong" color={tone} maxFontSizeMultiplier={1}>
          {number}
        </Text>
      )}
    </View>
  );
}

/** A run-sheet's progress and its stops. Only the current run-sheet offers actions. */
export function StopTimeline({ runSheet, isCurrent = false }) {
  const styles = useStyles(createStyles);
  const { date, plannedKm, progress, stops } = runSheet;
  const currentStopId = isCurrent ? progress.currentStop?.id : null;

  return (
    <>
      <Stack gap="sm">
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="bodyStrong">{describeProgress(progress)}</Text>
          <Text variant="meta" color="secondary">
            {joinDetails(formatWeekday(date), plannedKm && formatKm(plannedKm))}
          </Text>
        </Row>
        <ProgressBar
          aria-label="Stops finished"
          value={progress.completedCount / progress.stopCount}
        />
      </Stack>
      {stops.map((stop, index) => (
        <Row key={stop.id} align="stretch">
          <View style={styles.rail}>
            <StopMarker stop={stop} number={index + 1} isCurrent={stop.id === currentStopId} />
            {index < stops.length - 1 ? <View style={styles.connector} /> : null}
          </View>
          <StopCard stop={stop} isCurrent={stop.id === currentStopId} />
        </Row>
      ))}
    </>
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
