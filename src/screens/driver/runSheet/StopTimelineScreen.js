import { StopTimelineRow } from '../../../components/StopTimelineRow';
import { ListScreen, ProgressBar, Row, Stack, Text } from '../../../components/ui';
import { formatKm, formatWeekday, joinDetails } from '../../../utils/format';
import { describeProgress } from '../../../utils/stopLabels';
import { StopCard } from './StopCard';

function RunSheetProgress({ runSheet: { date, plannedKm, progress } }) {
  return (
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
  );
}

/**
 * A screen of a run-sheet's progress and stops, between the content of leading and trailing. Only
 * the current run-sheet offers actions.
 */
export function StopTimelineScreen({
  header,
  query,
  runSheet,
  isCurrent = false,
  leading,
  trailing,
}) {
  const { progress, stops } = runSheet;
  const currentStopId = isCurrent ? progress.currentStop?.id : null;

  function renderItem({ item, index }) {
    return (
      <StopTimelineRow
        stop={item}
        number={index + 1}
        isCurrent={item.id === currentStopId}
        isLast={index === stops.length - 1}
      >
        <StopCard key={item.id} stop={item} isCurrent={item.id === currentStopId} />
      </StopTimelineRow>
    );
  }

  return (
    <ListScreen
      header={header}
      query={query}
      items={stops}
      isGrouped={false}
      renderItem={renderItem}
      listFooter={trailing}
      listHeader={
        <>
          {leading}
          <RunSheetProgress runSheet={runSheet} />
        </>
      }
    />
  );
}
