import { StyleSheet, View } from 'react-native';
import { Pill, Row, Stack, Text } from '../../../components/ui';
import { formatDistance, formatHours, formatHoursVariance, formatKmVariance } from './payLabels';

function ComparisonRow({ label, planned, actual, variance, isFlagged }) {
  return (
    <Row
      gap="sm"
      accessible
      aria-label={`${label}: planned ${planned}, actual ${actual}${isFlagged ? ', flagged' : ''}`}
      style={styles.row}
    >
      <View style={styles.label}>
        <Text variant="meta" color="secondary">
          {label}
        </Text>
        {variance ? <Pill label={variance} tone={isFlagged ? 'warning' : 'neutral'} /> : null}
      </View>
      <Text align="right" style={styles.figure}>
        {planned}
      </Text>
      <Text variant="bodyStrong" align="right" style={styles.figure}>
        {actual}
      </Text>
    </Row>
  );
}

/** Planned against actual hours and distance, for a line or a day. */
export function PayComparison({ figures }) {
  return (
    <Stack gap="xs">
      <Row gap="sm" aria-hidden>
        <View style={styles.label} />
        <Text variant="overline" color="secondary" align="right" style={styles.figure}>
          Planned
        </Text>
        <Text variant="overline" color="secondary" align="right" style={styles.figure}>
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
  label: {
    flex: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  figure: { flex: 3 },
});
