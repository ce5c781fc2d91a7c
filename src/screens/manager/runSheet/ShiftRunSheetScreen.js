import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DriverContactCard } from '../../../components/DriverContactCard';
import { LocateStopsCard } from '../../../components/LocateStopsCard';
import {
  Button,
  Card,
  DetailSkeleton,
  EmptyState,
  Header,
  ListCard,
  ListRow,
  Plate,
  QueryState,
  Screen,
  Section,
  useIsNarrow,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { isRunSheetOpen, sumPlannedLoad } from '../../../domain/dispatch';
import { listUnlocatedStops } from '../../../domain/stopPositions';
import { useShiftRunSheet } from '../../../hooks/useManagerRunSheets';
import {
  formatCount,
  formatKm,
  formatTimeRange,
  formatWeekday,
  joinDetails,
} from '../../../utils/format';
import { formatWeight } from '../../../utils/stopLabels';
import { describeCurrentStop } from './dispatchLabels';
import { PlannedDistanceSheet } from './PlannedDistanceSheet';
import { ProgressCard } from './ProgressCard';
import { RebookStopSheet } from './RebookStopSheet';
import { ReorderStopsSheet } from './ReorderStopsSheet';
import { StopSheet } from './StopSheet';
import { StopTimeline } from './StopTimeline';

const DISTANCE_SOURCE_LABELS = { route: 'From the truck route', manager: 'Entered by the office' };

function PlanRows({ runSheet }) {
  const [isEditingDistance, setIsEditingDistance] = useState(false);
  const { plannedKm, plannedKmSource, stops } = runSheet;
  const { weightKg, unweighedStopCount } = sumPlannedLoad(stops);

  return (
    <>
      <ListCard>
        <ListRow
          icon="map-marker-distance"
          title={plannedKm === null ? 'Planned distance unknown' : `${formatKm(plannedKm)} planned`}
          subtitle={DISTANCE_SOURCE_LABELS[plannedKmSource] ?? 'Type it, or use the truck route'}
          onPress={() => setIsEditingDistance(true)}
        />
        {stops.length > 0 ? (
          <ListRow
            icon="weight-kilogram"
            title={
              weightKg === null ? 'Total load unknown' : `${formatWeight(weightKg)} total load`
            }
            subtitle={
              unweighedStopCount > 0
                ? `${formatCount(unweighedStopCount, 'stop')} with no weight`
                : `Across ${formatCount(stops.length, 'stop')}`
            }
          />
        ) : null}
      </ListCard>
      {isEditingDistance ? (
        <PlannedDistanceSheet runSheet={runSheet} onClose={() => setIsEditingDistance(false)} />
      ) : null}
    </>
  );
}

function StopsSection({ runSheet }) {
  const [selectedStopId, setSelectedStopId] = useState(null);
  const [rebookedStop, setRebookedStop] = useState(null);
  const [isReordering, setIsReordering] = useState(false);
  const selectedStop = runSheet.stops.find(({ id }) => id === selectedStopId);
  const canReorder = isRunSheetOpen(runSheet) && runSheet.stops.length > 1;

  function rebookSelectedStop() {
    setRebookedStop(selectedStop);
    setSelectedStopId(null);
  }

  return (
    <Section
      title="Stops"
      action={canReorder ? { label: 'Reorder', onPress: () => setIsReordering(true) } : null}
    >
      <StopTimeline runSheet={runSheet} onSelect={({ id }) => setSelectedStopId(id)} />
      {selectedStop ? (
        <StopSheet
          stop={selectedStop}
          runSheet={runSheet}
          onRebook={rebookSelectedStop}
          onClose={() => setSelectedStopId(null)}
        />
      ) : null}
      {rebookedStop ? (
        <RebookStopSheet stop={rebookedStop} onClose={() => setRebookedStop(null)} />
      ) : null}
      {isReordering ? (
        <ReorderStopsSheet runSheet={runSheet} onClose={() => setIsReordering(false)} />
      ) : null}
    </Section>
  );
}

function RunSheetDetails({ runSheet }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const { driver, plannedEnd, plannedStart, progress, shiftId, stops } = runSheet;
  const shiftTimes = plannedStart && formatTimeRange(plannedStart, plannedEnd, timeZone);
  const unlocatedCount = listUnlocatedStops(runSheet).length;

  return (
    <>
      {stops.length > 0 ? (
        <>
          <ProgressCard caption={describeCurrentStop(runSheet)} progress={progress} />
          {unlocatedCount > 0 ? (
            <LocateStopsCard shiftIds={[shiftId]} stopCount={unlocatedCount} />
          ) : null}
          <StopsSection runSheet={runSheet} />
        </>
      ) : (
        <Card>
          <EmptyState
            illustration="truck"
            title={isRunSheetOpen(runSheet) ? 'No stops yet' : 'This shift had no stops'}
            message={
              isRunSheetOpen(runSheet) && `Each stop that you add goes to ${driver.name}’s phone.`
            }
          />
        </Card>
      )}
      <Section
        title={joinDetails('Shift', shiftTimes)}
        isCompact
        action={{ label: 'Open shift', onPress: () => navigation.navigate('Shift', { shiftId }) }}
      >
        <PlanRows runSheet={runSheet} />
        <DriverContactCard driver={driver} />
      </Section>
    </>
  );
}

export function ShiftRunSheetScreen({ navigation, route }) {
  const { shiftId } = route.params;
  const query = useShiftRunSheet(shiftId);
  const isNarrow = useIsNarrow();
  const runSheet = query.data;
  const vehicle = runSheet?.vehicles[0];

  return (
    <Screen
      header={
        <Header
          title="Run-sheet"
          subtitle={runSheet && joinDetails(runSheet.driver.name, formatWeekday(runSheet.date))}
          onBack={navigation.goBack}
          trailing={vehicle && !isNarrow ? <Plate rego={vehicle.rego} /> : null}
        />
      }
      footer={
        runSheet && isRunSheetOpen(runSheet) ? (
          <Button
            label="Add stop"
            icon="plus"
            onPress={() => navigation.navigate('StopForm', { shiftId })}
          />
        ) : null
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => <RunSheetDetails runSheet={runSheet} />}
      </QueryState>
    </Screen>
  );
}
