import { StyleSheet, View } from 'react-native';
import { Pill, Row, Stack, Text, useIsNarrow } from '../../../components/ui';
import { formatDistance, formatHours, formatHoursVariance, formatKmVariance } from './payLabels';

function ComparisonRow({ label, planned, actual, variance, isFlagged }) {
  const isNarrow = useIsNarrow();
  const pill = variance ? <Pill label={variance} tone={isFlagged ? 'warning' : 'neutral'} /> : null;
  return (
    <View
      accessible
      aria-label={`${label}: planned ${planned}, actual ${actual}${isFlagged ? ', flagged' : ''}`}
    >
      <Row gap="xs" style={styles.row}>
        <Row gap="xs" wrap style={styles.label}>
          <Text variant="meta" color="secondary">
            {label}
          </Text>
          {isNarrow ? null : pill}
        </Row>
        <Text variant="meta" align="right" style={styles.planned}>
          {planned}
        </Text>
        <Text variant="bodyStrong" align="right" style={styles.actual}>
          {actual}
        </Text>
      </Row>
      {isNarrow && isFlagged ? <Row justify="flex-end">{pill}</Row> : null}
    </View>
  );
}

/** Planned against actual hours and distance, for a line or a day. */
export function PayComparison({ figures }) {
  return (
    <Stack gap="xs">
      <Row gap="xs" aria-hidden>
        <View style={styles.label} />
        <Text variant="overline" color="secondary" align="right" style={styles.planned}>
          Planned
        </Text>
        <Text variant="overline" color="secondary" align="right" style={styles.actual}>
          Actual
        </Text>
      </Row>
      <ComparisonRow
        label="Hours"
        planned={formatHours(figures.rosterHours)}
        actual={formatHours(figures.diaryHours)}
        variance={formatHoursVariance(figures)}
        isFlagged={figures.hasHoursVariance}
      />
      <ComparisonRow
        label="Distance"
        planned={formatDistance(figures.plannedKm)}
        actual={formatDistance(figures.actualKm)}
        variance={formatKmVariance(figures)}
        isFlagged={figures.hasKmVariance}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 32 },
  label: { flex: 1 },
  planned: { width: 84 },
  actual: { width: 102 },
});
