import { EmptyState, Header, ListCard, QueryState, Screen } from '../../../components/ui';
import { useAssignment, useDriverOverview } from '../../../hooks/useDriverOverview';
import { PlannedShiftRow } from './PlannedShiftRow';

function PlannedShifts({ overview }) {
  const { shift: currentShift, upcomingShifts } = useAssignment(overview).assignment;
  const shifts = currentShift?.plannedStart ? [currentShift, ...upcomingShifts] : upcomingShifts;
  if (shifts.length === 0) {
    return (
      <EmptyState
        illustration="calendar"
        title="Nothing rostered"
        message="Shifts appear here when the office schedules them."
      />
    );
  }
  return (
    <ListCard>
      {shifts.map((shift) => (
        <PlannedShiftRow key={shift.id} overview={overview} shift={shift} />
      ))}
    </ListCard>
  );
}

export function RosterScreen({ navigation }) {
  const query = useDriverOverview();
  return (
    <Screen
      header={<Header title="My roster" subtitle="The next two weeks" onBack={navigation.goBack} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{(overview) => <PlannedShifts overview={overview} />}</QueryState>
    </Screen>
  );
}
