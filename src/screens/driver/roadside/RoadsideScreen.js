import { useMemo, useState } from 'react';
import { DiaryLegalNotice, DiaryLegend, ShareDiarySheet } from '../../../components/diary';
import { Button, Header, ListScreen } from '../../../components/ui';
import { DIARY_DAY_COUNT } from '../../../domain/diary';
import { buildDiaryDays } from '../../../domain/diaryDay';
import { useRoadsideDiary } from '../../../hooks/useDiarySheets';
import { RoadsideDayRow } from './RoadsideDayRow';
import { RoadsideDriverCard } from './RoadsideDriverCard';
import { RoadsidePreTrips } from './RoadsidePreTrips';

const getDayKey = (day) => day.dayKey;

export function RoadsideScreen({ navigation }) {
  const { query, now, fromDayKey, toDayKey, shareSheets } = useRoadsideDiary();
  const [isSharing, setIsSharing] = useState(false);
  const diary = query.data;
  const days = useMemo(
    () => diary && buildDiaryDays({ diary, fromDayKey, toDayKey, now }).reverse(),
    [diary, fromDayKey, toDayKey, now],
  );

  return (
    <ListScreen
      header={
        <Header
          title="Roadside view"
          subtitle={`Last ${DIARY_DAY_COUNT} days · read-only`}
          onBack={navigation.goBack}
        />
      }
      footer={
        diary && (
          <Button label="Share PDF" icon="tray-arrow-up" onPress={() => setIsSharing(true)} />
        )
      }
      query={query}
      items={days}
      keyExtractor={getDayKey}
      renderItem={({ item: day }) => (
        <RoadsideDayRow
          day={day}
          onPress={() => navigation.navigate('RoadsideDay', { dayKey: day.dayKey })}
        />
      )}
      listHeader={
        diary && (
          <>
            <RoadsideDriverCard driver={diary.driver} today={days[0]} />
            <RoadsidePreTrips />
            <DiaryLegalNotice />
            <DiaryLegend />
          </>
        )
      }
    >
      {isSharing ? (
        <ShareDiarySheet
          initialRange={{ fromDayKey, toDayKey }}
          minDayKey={fromDayKey}
          maxDayKey={toDayKey}
          onShare={shareSheets}
          onClose={() => setIsSharing(false)}
        />
      ) : null}
    </ListScreen>
  );
}
