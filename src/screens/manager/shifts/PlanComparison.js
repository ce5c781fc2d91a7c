import { StyleSheet } from 'react-native';
import { Card, Row, Stack, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useClock';
import { formatDuration, formatMinutes, formatRecentTime } from '../../../utils/format';
import { toEpochMs } from '../../../utils/time';

function formatSpan(start, end) {
  return start && formatDuration(Math.max(toEpochMs(end) - toEpochMs(start), 0));
}

export function PlanComparison({ shift }) {
  const { timeZone } = useUser();
  const now = useNow();
  const { closedAt, plannedEnd, plannedStart, startedAt } = shift;
  // The header names the shift's day, so only a time on another day carries its date.
  const formatInstant = (instant) =>
    instant && formatRecentTime(instant, startedAt ?? plannedStart, timeZone);
  const rows = [
    { label: 'Start', planned: formatInstant(plannedStart), actual: formatInstant(startedAt) },
    {
      label: 'End',
      planned: formatInstant(plannedEnd),
      actual: shift.status === 'active' ? 'On shift' : formatInstant(closedAt),
    },
    {
      label: 'Length',
      planned: formatSpan(plannedStart, plannedEnd),
      actual: formatSpan(startedAt, closedAt ?? now),
    },
  ];

  return (
    <Card>
      <Stack>
        <Row>
          <Text style={styles.label} />
          <Text variant="overline" color="secondary" style={styles.value}>
            Planned
          </Text>
          <Text variant="overline" color="secondary" style={styles.value}>
            Actual
          </Text>
        </Row>
        {rows.map(({ actual, label, planned }) => (
          <Row
            key={label}
            accessible
            aria-label={`${label}: planned ${planned ?? 'none'}, actual ${actual ?? 'none'}`}
          >
            <Text color="secondary" style={styles.label}>
              {label}
            </Text>
            <Text style={styles.value}>{planned ?? '–'}</Text>
            <Text variant="bodyStrong" style={styles.value}>
              {actual ?? '–'}
            </Text>
          </Row>
        ))}
        {shift.unpaidBreakMinutes ? (
          <Text variant="meta" color="secondary">
            The plan includes {formatMinutes(shift.unpaidBreakMinutes)} of unpaid breaks.
          </Text>
        ) : null}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 2 }, value: { flex: 3 } });
