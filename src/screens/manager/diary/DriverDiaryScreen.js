import { useState } from 'react';
import {
  DiaryConfirmationCard,
  DiaryDayCard,
  DiaryEntryList,
  DiaryLegalNotice,
  ShareDiarySheet,
  SharePdfButton,
} from '../../../components/diary';
import { Header, ListSkeleton, QueryState, Screen, Skeleton } from '../../../components/ui';
import { getFirstDayKey } from '../../../domain/diaryDay';
import { useNow } from '../../../hooks/useClock';
import { useDriverDiary, useShareDriverDiary } from '../../../hooks/useDriverDiary';
import { getDayKey } from '../../../utils/time';

const SKELETON = (
  <>
    <Skeleton height={240} />
    <ListSkeleton />
  </>
);

export function DriverDiaryScreen({ navigation, route }) {
  const { driverId, dayKey: chosenDayKey } = route.params;
  const query = useDriverDiary(driverId, chosenDayKey);
  const shareSheets = useShareDriverDiary(driverId);
  const now = useNow();
  const [isSharing, setIsSharing] = useState(false);
  const driver = query.data?.driver;
  const todayKey = driver && getDayKey(now, driver.timeZone);
  const dayKey = chosenDayKey ?? todayKey;

  return (
    <Screen
      header={
        <Header
          title="Work diary"
          subtitle={driver?.name}
          onBack={navigation.goBack}
          trailing={driver && <SharePdfButton onPress={() => setIsSharing(true)} />}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={SKELETON}>
        {(diary) => (
          <>
            <DiaryDayCard
              diary={diary}
              dayKey={dayKey}
              onChangeDay={(nextDayKey) => navigation.setParams({ dayKey: nextDayKey })}
            />
            <DiaryEntryList diary={diary} dayKey={dayKey} />
            <DiaryConfirmationCard diary={diary} dayKey={dayKey} />
            <DiaryLegalNotice />
          </>
        )}
      </QueryState>
      {isSharing ? (
        <ShareDiarySheet
          initialRange={{ fromDayKey: getFirstDayKey(dayKey), toDayKey: dayKey }}
          maxDayKey={todayKey}
          onShare={shareSheets}
          onClose={() => setIsSharing(false)}
        />
      ) : null}
    </Screen>
  );
}
