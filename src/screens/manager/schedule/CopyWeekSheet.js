import { PagedListCard } from '../../../components/PagedListCard';
import { Banner, Button, ListRow, QueryState, Section, Sheet, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useScheduleActions, useWeekCopyPreview } from '../../../hooks/useSchedule';
import { formatCount, formatWeekday, joinDetails } from '../../../utils/format';
import { getDayKey } from '../../../utils/time';
import { formatWeek } from './scheduleLabels';

// These need no action, so they are counted instead of listed.
const COUNTED_REASONS = {
  already_copied: { icon: 'check', text: 'already copied' },
  driver_overlap: { icon: 'calendar-check-outline', text: 'whose driver is already rostered' },
  start_in_past: { icon: 'history', text: 'would start in the past' },
};

function SkippedShifts({ skipped }) {
  const { timeZone } = useUser();
  const refused = skipped.filter(({ problem }) => !COUNTED_REASONS[problem.code]);
  const counts = Object.entries(COUNTED_REASONS)
    .map(([code, reason]) => ({
      ...reason,
      count: skipped.filter(({ problem }) => problem.code === code).length,
    }))
    .filter(({ count }) => count > 0);

  return (
    <Section title={`${skipped.length} skipped`} isCompact>
      <PagedListCard
        leadingRows={counts.map(({ count, icon, text }) => (
          <ListRow
            key={text}
            icon={icon}
            tone="neutral"
            title={`${formatCount(count, 'shift')} ${text}`}
          />
        ))}
        items={refused}
        renderRow={({ driver, plannedStart, problem, sourceShiftId }) => (
          <ListRow
            key={sourceShiftId}
            icon="calendar-remove-outline"
            tone="warning"
            title={joinDetails(driver.name, formatWeekday(getDayKey(plannedStart, timeZone)))}
            subtitle={problem.message}
          />
        )}
      />
    </Section>
  );
}

function CopyPreview({ preview: { copiedCount, skipped } }) {
  if (copiedCount + skipped.length === 0) {
    return <Text color="secondary">The week before has no shifts to copy.</Text>;
  }
  const message =
    copiedCount > 0
      ? `${formatCount(copiedCount, 'shift')} will be added with the same drivers, vehicles and times. Run-sheets are not copied.`
      : 'There is nothing to add.';
  return (
    <>
      <Banner icon="content-copy" message={message} />
      {skipped.length > 0 ? <SkippedShifts skipped={skipped} /> : null}
    </>
  );
}

export function CopyWeekSheet({ weekStartKey, onClose }) {
  const { toast } = useDevice();
  const query = useWeekCopyPreview(weekStartKey);
  const { copyWeek } = useScheduleActions();
  const runWithErrorDialog = useRunWithErrorDialog();
  const copyableCount = query.data?.copiedCount ?? 0;

  const handleCopy = () =>
    runWithErrorDialog('The week was not copied', async () => {
      const { copiedCount, skipped } = await copyWeek(weekStartKey);
      const skippedText = skipped.length > 0 && `${skipped.length} skipped`;
      toast.show(joinDetails(`${formatCount(copiedCount, 'shift')} copied`, skippedText));
      onClose();
    });

  return (
    <Sheet
      isOpen
      title="Copy last week"
      subtitle={`Into ${formatWeek(weekStartKey)}`}
      onClose={onClose}
      footer={
        copyableCount > 0 ? (
          <Button label={`Copy ${formatCount(copyableCount, 'shift')}`} onPress={handleCopy} />
        ) : (
          <Button label="Done" variant="secondary" onPress={onClose} />
        )
      }
    >
      <QueryState query={query}>{(preview) => <CopyPreview preview={preview} />}</QueryState>
    </Sheet>
  );
}
