import { useState } from 'react';
import {
  Avatar,
  EmptyState,
  Header,
  IconButton,
  ListScreen,
  Plate,
  Row,
} from '../../../components/ui';
import { sortByUrgency, sumProgress } from '../../../domain/dispatch';
import { useDayRunSheets } from '../../../hooks/useManagerRunSheets';
import { useTodayKey } from '../../../hooks/useTodayKey';
import { formatCount, formatRelativeDay, formatWeekday, joinDetails } from '../../../utils/format';
import { addDaysToKey } from '../../../utils/time';
import { describeCurrentStop } from './dispatchLabels';
import { ProgressCard } from './ProgressCard';
import { RunSheetCard } from './RunSheetCard';

function renderRunSheet({ item: runSheet }) {
  const { driver, vehicles } = runSheet;
  return (
    <RunSheetCard
      runSheet={runSheet}
      leading={<Avatar name={driver.name} />}
      title={driver.name}
      subtitle={describeCurrentStop(runSheet)}
      trailing={vehicles.length > 0 ? <Plate rego={vehicles[0].rego} /> : null}
    />
  );
}

export function RunSheetsScreen({ navigation }) {
  const todayKey = useTodayKey();
  const [dayKey, setDayKey] = useState(todayKey);
  const query = useDayRunSheets(dayKey);
  const runSheets = sortByUrgency(query.data ?? []);
  const stepDay = (dayCount) => setDayKey(addDaysToKey(dayKey, dayCount));

  return (
    <ListScreen
      header={
        <Header
          title="Run-sheets"
          subtitle={formatRelativeDay(dayKey, todayKey)}
          onBack={navigation.goBack}
          trailing={
            <Row gap="xs">
              <IconButton
                variant="secondary"
                icon="arrow-left"
                label="Previous day"
                onPress={() => stepDay(-1)}
              />
              <IconButton
                variant="secondary"
                icon="arrow-right"
                label="Next day"
                onPress={() => stepDay(1)}
              />
            </Row>
          }
        />
      }
      query={query}
      items={runSheets}
      renderItem={renderRunSheet}
      isGrouped={false}
      listHeader={
        runSheets.length > 0 ? (
          <ProgressCard
            caption={joinDetails(formatWeekday(dayKey), formatCount(runSheets.length, 'run-sheet'))}
            progress={sumProgress(runSheets)}
          />
        ) : null
      }
      empty={
        <EmptyState
          illustration="truck"
          title={`No run-sheets for ${formatWeekday(dayKey)}`}
          message="Open a shift in the schedule to add its stops."
          action={{
            label: 'Open the schedule',
            onPress: () => navigation.popTo('Tabs', { screen: 'Schedule' }),
          }}
        />
      }
    />
  );
}
