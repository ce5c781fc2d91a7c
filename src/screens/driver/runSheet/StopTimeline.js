import { StopTimelineRow } from '../../../components/StopTimelineRow';
import { ProgressBar, Row, Stack, Text } from '../../../components/ui';
import { formatKm, formatWeekday, joinDetails } from '../../../utils/format';
import { describeProgress } from '../../../utils/stopLabels';
import { StopCard } from './StopCard';

/** A run-sheet's progress and its stops. Only the current run-sheet offers actions. */
export function StopTimeline({ runSheet, isCurrent = false }) {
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
        <StopTimelineRow
          key={stop.id}
          stop={stop}
          number={index + 1}
          isCurrent={stop.id === currentStopId}
          isLast={index === stops.length - 1}
        >
          <StopCard stop={stop} isCurrent={stop.id === currentStopId} />
        </StopTimelineRow>
      ))}
    </>
  );
}
