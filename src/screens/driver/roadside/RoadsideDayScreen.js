import {
  DiaryConfirmationCard,
  DiaryDayCard,
  DiaryEntryList,
  DiaryLegalNotice,
} from '../../../components/diary';
import { SharePdfButton } from '../../../components/SharePdfButton';
import { Header, QueryState, Screen } from '../../../components/ui';
import { useRoadsideDiary } from '../../../hooks/useDiarySheets';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';

export function RoadsideDayScreen({ navigation, route }) {
  const { dayKey } = route.params;
  const { query, fromDayKey, shareSheets } = useRoadsideDiary();
  const runWithErrorDialog = useRunWithErrorDialog();
  const driver = query.data?.driver;

  const shareDay = () =>
    runWithErrorDialog('Could not make the PDF', () =>
      shareSheets({ fromDayKey: dayKey, toDayKey: dayKey }),
    );

  return (
    <Screen
      header={
        <Header
          title="Daily sheet"
          subtitle={driver?.name}
          onBack={navigation.goBack}
          trailing={driver && <SharePdfButton onPress={shareDay} />}
        />
      }
    >
      <QueryState query={query}>
        {(diary) => (
          <>
            <DiaryDayCard
              diary={diary}
              dayKey={dayKey}
              minDayKey={fromDayKey}
              onChangeDay={(nextDayKey) => navigation.setParams({ dayKey: nextDayKey })}
            />
            <DiaryEntryList diary={diary} dayKey={dayKey} />
            <DiaryConfirmationCard diary={diary} dayKey={dayKey} />
            <DiaryLegalNotice />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
