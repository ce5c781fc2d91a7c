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
  ListScreen,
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
import { PlannedStopRow } from './PlannedStopRow';
import { ProgressCard } from './ProgressCard';
import { RebookStopSheet } from './RebookStopSheet';
import { ReorderStopsSheet } from './ReorderStopsSheet';
import { StopSheet } from './StopSheet';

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

function StopsHeading({ runSheet }) {
  const [isReordering, setIsReordering] = useState(false);
  const { progress, shiftId, stops } = runSheet;
  const canReorder = isRunSheetOpen(runSheet) && stops.length > 1;
  const unlocatedCount = listUnlocatedStops(runSheet).length;

  return (
    <>
      <ProgressCard caption={describeCurrentStop(runSheet)} progress={progress} />
      {unlocatedCount > 0 ? (
        <LocateStopsCard shiftIds={[shiftId]} stopCount={unlocatedCount} />
      ) : null}
      <Section
        title="Stops"
        action={canReorder ? { label: 'Reorder', onPress: () => setIsReordering(true) } : null}
      />
      {isReordering ? (
        <ReorderStopsSheet runSheet={runSheet} onClose={() => setIsReordering(false)} />
      ) : null}
    </>
  );
}

function NoStopsCard({ runSheet }) {
  const isOpen = isRunSheetOpen(runSheet);
  return (
    <Card>
      <EmptyState
        illustration="truck"
        title={isOpen ? 'No stops yet' : 'This shift had no stops'}
        message={isOpen && `Each stop that you add goes to ${runSheet.driver.name}’s phone.`}
      />
    </Card>
  );
}

function ShiftSection({ runSheet }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const { driver, plannedEnd, plannedStart, shiftId } = runSheet;
  const shiftTimes = plannedStart && formatTimeRange(plannedStart, plannedEnd, timeZone);

  return (
    <Section
      title={joinDetails('Shift', shiftTimes)}
      isCompact
      action={{ label: 'Open shift', onPress: () => navigation.navigate('Shift', { shiftId }) }}
    >
      <PlanRows runSheet={runSheet} />
      <DriverContactCard driver={driver} />
    </Section>
  );
}

export function ShiftRunSheetScreen({ navigation, route }) {
  const { shiftId } = route.params;
  const query = useShiftRunSheet(shiftId);
  const isNarrow = useIsNarrow();
  const [selectedStopId, setSelectedStopId] = useState(null);
  const [rebookedStop, setRebookedStop] = useState(null);
  const runSheet = query.data;
  const vehicle = runSheet?.vehicles[0];
  const selectedStop = runSheet?.stops.find(({ id }) => id === selectedStopId);

  function rebookSelectedStop() {
    setRebookedStop(selectedStop);
    setSelectedStopId(null);
  }

  const header = (
    <Header
      title="Run-sheet"
      subtitle={runSheet && joinDetails(runSheet.driver.name, formatWeekday(runSheet.date))}
      onBack={navigation.goBack}
      trailing={vehicle && !isNarrow ? <Plate rego={vehicle.rego} /> : null}
    />
  );

  if (!runSheet) {
    return (
      <Screen header={header} onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }

  return (
    <ListScreen
      header={header}
      footer={
        isRunSheetOpen(runSheet) ? (
          <Button
            label="Add stop"
            icon="plus"
            onPress={() => navigation.navigate('StopForm', { shiftId })}
          />
        ) : null
      }
      query={query}
      items={runSheet.stops}
      isGrouped={false}
      renderItem={({ item }) => (
        <PlannedStopRow
          stop={item}
          runSheet={runSheet}
          onPress={() => setSelectedStopId(item.id)}
        />
      )}
      listHeader={runSheet.stops.length > 0 ? <StopsHeading runSheet={runSheet} /> : null}
      listFooter={<ShiftSection runSheet={runSheet} />}
      empty={<NoStopsCard runSheet={runSheet} />}
    >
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
    </ListScreen>
  );
}
