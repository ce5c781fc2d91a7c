import { useState } from 'react';
import { DiaryDayCard, DiaryEntryList, DiaryLegalNotice } from '../../../components/diary';
import {
  Banner,
  Button,
  Card,
  Header,
  ListSkeleton,
  QueryState,
  Screen,
  Section,
  Skeleton,
  Stack,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { findCurrentVersion } from '../../../domain/diary';
import { findDayToConfirm } from '../../../domain/diary/confirmation';
import { getIntervalValues } from '../../../domain/diary/entryForm';
import { getFirstDayKey } from '../../../domain/diaryDay';
import { useNow } from '../../../hooks/useClock';
import { useDiary } from '../../../hooks/useDiary';
import { useFatigue } from '../../../hooks/useFatigue';
import { useSyncStatus } from '../../../hooks/useOutbox';
import { formatRelativeDay } from '../../../utils/format';
import { getDayKey } from '../../../utils/time';
import { WorkTimeLeftCard } from '../fatigue/WorkTimeLeftCard';
import { ActivityButtons } from './ActivityButtons';
import { DayConfirmation } from './DayConfirmation';
import { EntrySheet } from './EntrySheet';

const SKELETON = (
  <>
    <Card>
      <Stack>
        <Skeleton width="50%" height={18} />
        <Skeleton height={110} />
        <Skeleton height={32} />
      </Stack>
    </Card>
    <ListSkeleton />
  </>
);

function RefusalBanner({ navigation }) {
  const { unsentItems } = useSyncStatus();
  const isRefused = ({ table, status }) => status === 'failed' && table.startsWith('diary_');
  if (!unsentItems.some(isRefused)) return null;
  return (
    <Banner
      tone="danger"
      message="A diary change was not accepted, so it is not shown here."
      action={{ label: 'Review', onPress: () => navigation.navigate('Outbox') }}
    />
  );
}

function DiaryDay({ navigation, diary }) {
  const { timeZone } = useUser();
  const fatigue = useFatigue();
  const todayKey = getDayKey(useNow(), timeZone);
  // Null follows today past midnight.
  const [pastDayKey, setPastDayKey] = useState(null);
  const [selectedEntryId, setSelectedEntryId] = useState(null);
  const dayKey = pastDayKey ?? todayKey;
  const isToday = dayKey === todayKey;
  const selectedEntry = selectedEntryId && findCurrentVersion(diary.entries, selectedEntryId);
  const dayToConfirm = isToday && findDayToConfirm(diary, todayKey, timeZone);

  function fillGap({ startMs, endMs }) {
    const values = getIntervalValues({ start: startMs, end: endMs }, timeZone);
    navigation.navigate('DiaryEntryForm', { dayKey, values });
  }

  return (
    <>
      <DiaryDayCard
        diary={diary}
        dayKey={dayKey}
        minDayKey={getFirstDayKey(todayKey)}
        restDueAt={fatigue?.isWorking ? fatigue.restDueAt : null}
        onChangeDay={(newDayKey) => setPastDayKey(newDayKey === todayKey ? null : newDayKey)}
      />
      {isToday ? <WorkTimeLeftCard /> : <DayConfirmation diary={diary} dayKey={dayKey} />}
      {dayToConfirm ? (
        <Banner
          icon="draw"
          message={`${formatRelativeDay(dayToConfirm, todayKey)} needs your signature.`}
          action={{
            label: 'Sign',
            onPress: () => navigation.navigate('ConfirmDiaryDay', { dayKey: dayToConfirm }),
          }}
        />
      ) : null}
      <Section
        isCompact
        title="Entries"
        action={{
          label: 'Add missed entry',
          icon: 'plus',
          onPress: () => navigation.navigate('DiaryEntryForm', { dayKey }),
        }}
      >
        <DiaryEntryList
          diary={diary}
          dayKey={dayKey}
          onPressEntry={(entry) => setSelectedEntryId(entry.id)}
          onPressGap={fillGap}
        />
      </Section>
      {isToday ? <DayConfirmation diary={diary} dayKey={dayKey} /> : null}
      {selectedEntry ? (
        <EntrySheet entry={selectedEntry} onClose={() => setSelectedEntryId(null)} />
      ) : null}
    </>
  );
}

export function DiaryScreen({ navigation }) {
  const query = useDiary();
  const roadsideButton = (
    <Button
      label="Roadside"
      icon="shield-check-outline"
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('Roadside')}
    />
  );

  return (
    <Screen
      header={<Header title="Work diary" trailing={roadsideButton} />}
      onRefresh={query.refetch}
    >
      <ActivityButtons />
      <RefusalBanner navigation={navigation} />
      {query.data ? null : (
        <Banner message="Your history has not arrived yet. Work, Drive and Rest are still saved." />
      )}
      <QueryState query={query} skeleton={SKELETON}>
        {(diary) => <DiaryDay navigation={navigation} diary={diary} />}
      </QueryState>
      <DiaryLegalNotice />
    </Screen>
  );
}
