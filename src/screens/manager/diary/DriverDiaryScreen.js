import { useRef, useState } from 'react';
import { ShareDiarySheet } from '../../../components/diary';
import { SharePdfButton } from '../../../components/SharePdfButton';
import { Banner, Header, ListSkeleton, QueryState, Screen, Skeleton } from '../../../components/ui';
import { getFirstDayKey } from '../../../domain/diaryDay';
import { useNow } from '../../../hooks/useClock';
import { useDriverDiary, useShareDriverDiary } from '../../../hooks/useDriverDiary';
import { useDriverFatigue } from '../../../hooks/useFleetFatigue';
import { getDayKey } from '../../../utils/time';
import { DriverDay } from './DriverDay';
import { DriverStatusCard } from './DriverStatusCard';

const DAY_SKELETON = (
  <>
    <Skeleton height={240} />
    <ListSkeleton />
  </>
);

function DriverStatus({ query, isDiaryLoaded }) {
  if (query.data) return <DriverStatusCard fatigue={query.data} />;
  if (!query.error) return <Skeleton height={90} />;
  // Without the diary, the screen's own error state already offers a retry.
  if (!isDiaryLoaded) return null;
  return (
    <Banner
      tone="warning"
      message="Could not load the driver’s fatigue status."
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
}

export function DriverDiaryScreen({ navigation, route }) {
  const { driverId, dayKey: chosenDayKey } = route.params;
  const query = useDriverDiary(driverId, chosenDayKey);
  const fatigueQuery = useDriverFatigue(driverId);
  const shareSheets = useShareDriverDiary(driverId);
  const now = useNow();
  const scrollRef = useRef(null);
  const [isSharing, setIsSharing] = useState(false);
  const driver = query.data?.driver;
  const todayKey = driver && getDayKey(now, driver.timeZone);
  const dayKey = chosenDayKey ?? todayKey;

  function openDay(nextDayKey) {
    navigation.setParams({ dayKey: nextDayKey });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      header={
        <Header
          title="Work diary"
          subtitle={(driver ?? fatigueQuery.data?.driver)?.name}
          onBack={navigation.goBack}
          trailing={driver && <SharePdfButton onPress={() => setIsSharing(true)} />}
        />
      }
      scrollRef={scrollRef}
      onRefresh={() => Promise.all([query.refetch(), fatigueQuery.refetch()])}
    >
      <DriverStatus query={fatigueQuery} isDiaryLoaded={Boolean(driver)} />
      <QueryState query={query} skeleton={DAY_SKELETON}>
        {(diary) => (
          <DriverDay
            diary={diary}
            dayKey={dayKey}
            fatigue={dayKey === todayKey ? fatigueQuery.data : undefined}
            onChangeDay={openDay}
          />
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
