import { EmptyState, Header, QueryState, Screen } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useDriverRunSheets } from '../../../hooks/useDriverRunSheets';
import { formatTimeRange } from '../../../utils/format';
import { StopTimelineScreen } from './StopTimelineScreen';

/** A run-sheet other than the current one, such as tomorrow's. */
export function OtherRunSheetScreen({ navigation, route }) {
  const { timeZone } = useUser();
  const query = useDriverRunSheets();
  const runSheet = query.data?.find(({ id }) => id === route.params.runSheetId);
  const subtitle =
    runSheet?.plannedStart &&
    `Shift ${formatTimeRange(runSheet.plannedStart, runSheet.plannedEnd, timeZone)}`;

  const header = <Header title="Run-sheet" subtitle={subtitle} onBack={navigation.goBack} />;

  if (runSheet) return <StopTimelineScreen header={header} query={query} runSheet={runSheet} />;
  return (
    <Screen header={header} onRefresh={query.refetch}>
      <QueryState query={query}>
        {() => <EmptyState illustration="map" title="The office removed this run-sheet" />}
      </QueryState>
    </Screen>
  );
}
