import { useDiaryDay } from '../../hooks/useDiaryDay';
import { describeBlockTimes, GAP_EXPLANATIONS, GAP_LABELS } from '../../utils/diaryLabels';
import { formatMinutes, joinDetails } from '../../utils/format';
import { ListCard, ListRow } from '../ui';
import { DiaryEntryRow, FormerEntryRow, RowTile } from './DiaryEntryRow';

function GapRow({ gap, day, onPress }) {
  return (
    <ListRow
      leading={
        <RowTile icon={gap.kind === 'unknown' ? 'help' : 'dots-horizontal'} tone="neutral" />
      }
      title={joinDetails(GAP_LABELS[gap.kind], describeBlockTimes(gap, day))}
      subtitle={joinDetails(formatMinutes(gap.minutes), GAP_EXPLANATIONS[gap.kind])}
      onPress={onPress && (() => onPress(gap))}
    />
  );
}

/** Lists a day newest first. onPressEntry receives the effective entry, and onPressGap the gap. */
export function DiaryEntryList({ diary, dayKey, onPressEntry, onPressGap }) {
  const day = useDiaryDay(diary, dayKey);
  if (day.rows.length + day.formerRows.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="timer-outline"
          tone="neutral"
          title={day.isToday ? 'No entries yet today' : 'No entries on this day'}
          subtitle={
            day.isToday && onPressEntry
              ? 'Tap Work, Drive or Rest to begin'
              : GAP_EXPLANATIONS[day.blocks[0]?.kind]
          }
        />
      </ListCard>
    );
  }

  return (
    <ListCard>
      {[...day.blocks]
        .reverse()
        .map((block) =>
          block.entry ? (
            <DiaryEntryRow key={block.entry.id} row={block} day={day} onPress={onPressEntry} />
          ) : (
            <GapRow key={block.startMs} gap={block} day={day} onPress={onPressGap} />
          ),
        )}
      {day.formerRows.map((row) => (
        <FormerEntryRow key={row.entry.id} row={row} day={day} />
      ))}
    </ListCard>
  );
}
