import { useNavigation } from '@react-navigation/native';
import { Card, ListRow, Pill, ProgressBar, Row, Stack, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { computeLateMinutes } from '../../../domain/dispatch';
import { useNow } from '../../../hooks/useClock';
import { describeStopOutcome } from '../../../utils/stopLabels';

/** A run-sheet's progress and failed stops, under a ListRow made of rowProps. Opens the run-sheet. */
export function RunSheetCard({ runSheet, ...rowProps }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const nowMs = useNow();
  const { deliveredCount, stopCount } = runSheet.progress;
  const failedStops = runSheet.stops.filter((stop) => stop.status === 'failed');
  const lateStops = runSheet.stops.filter((stop) => computeLateMinutes(stop, runSheet, nowMs) > 0);

  return (
    <Card onPress={() => navigation.navigate('ShiftRunSheet', { shiftId: runSheet.shiftId })}>
      <Stack>
        <ListRow isPadded={false} {...rowProps} />
        <Row justify="space-between" gap="sm" wrap>
          <Text variant="label">
            {deliveredCount} of {stopCount} delivered
          </Text>
          <Row gap="sm">
            {failedStops.length > 0 ? (
              <Pill tone="danger" label={`${failedStops.length} failed`} />
            ) : null}
            {lateStops.length > 0 ? (
              <Pill tone="warning" label={`${lateStops.length} late`} />
            ) : null}
          </Row>
        </Row>
        <ProgressBar
          aria-label="Stops delivered"
          value={deliveredCount / stopCount}
          tone={deliveredCount === stopCount ? 'success' : 'primary'}
        />
        {failedStops.map((stop) => (
          <Text key={stop.id} variant="meta" color="danger" numberOfLines={3}>
            {stop.siteName} failed at {describeStopOutcome(stop, timeZone)}
          </Text>
        ))}
      </Stack>
    </Card>
  );
}
