import { View } from 'react-native';
import { DiaryTimeline } from '../../../components/diary';
import { Icon, Pill, Row, Text, Touchable } from '../../../components/ui';
import { useStyles } from '../../../context/ThemeContext';
import { spacing } from '../../../theme/tokens';
import { GAP_LABELS, getConfirmationBadge } from '../../../utils/diaryLabels';
import { formatCount, formatMinutes, formatWeekday, joinDetails } from '../../../utils/format';

function describeCorrections({ rows, formerRows }) {
  const count = rows.filter((row) => row.entry.isCorrected).length + formerRows.length;
  return count > 0 ? formatCount(count, 'correction') : null;
}

function describeDay({ totals }) {
  return joinDetails(
    totals.workAndDrive > 0 && `Total work ${formatMinutes(totals.workAndDrive)}`,
    totals.rest > 0 && `Rest ${formatMinutes(totals.rest)}`,
    ...Object.entries(GAP_LABELS).map(
      ([kind, label]) => totals[kind] > 0 && `${label} ${formatMinutes(totals[kind])}`,
    ),
  );
}

export function RoadsideDayRow({ day, onPress }) {
  const styles = useStyles(createStyles);
  const title = formatWeekday(day.dayKey);
  const badge = getConfirmationBadge(day);
  const summary = describeDay(day);
  const corrections = describeCorrections(day);
  return (
    <Touchable
      aria-label={joinDetails(title, badge.label, summary, corrections)}
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="bodyStrong">{title}</Text>
        <Pill {...badge} />
      </Row>
      <Row gap="sm">
        <View style={styles.timeline}>
          <DiaryTimeline day={day} isCompact />
        </View>
        <Icon name="chevron-right" color="secondary" />
      </Row>
      <Text variant="meta" color="secondary">
        {summary}
      </Text>
      {corrections ? (
        <Text variant="metaStrong" color="primary">
          {corrections}
        </Text>
      ) : null}
    </Touchable>
  );
}

const createStyles = (colors) => ({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pressed: { backgroundColor: colors.pressed },
  timeline: { flex: 1 },
});
