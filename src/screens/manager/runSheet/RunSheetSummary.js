import { useNavigation } from '@react-navigation/native';
import { Icon, ListCard, ListRow, QueryState, Skeleton } from '../../../components/ui';
import { isRunSheetOpen } from '../../../domain/dispatch';
import { useShiftRunSheet } from '../../../hooks/useManagerRunSheets';
import { describeCurrentStop } from './dispatchLabels';
import { RunSheetCard } from './RunSheetCard';

const SKELETON_HEIGHT = 72;

function EmptyRunSheetRow({ runSheet }) {
  const navigation = useNavigation();
  const labels = isRunSheetOpen(runSheet)
    ? { title: 'Build the run-sheet', subtitle: 'Add stops, windows and loads' }
    : { title: 'Run-sheet', subtitle: 'This shift had no stops' };
  return (
    <ListCard>
      <ListRow
        icon="map-marker-path"
        {...labels}
        onPress={() => navigation.navigate('ShiftRunSheet', { shiftId: runSheet.shiftId })}
      />
    </ListCard>
  );
}

export function RunSheetSummary({ shiftId }) {
  const query = useShiftRunSheet(shiftId);
  return (
    <QueryState query={query} skeleton={<Skeleton height={SKELETON_HEIGHT} />}>
      {(runSheet) =>
        runSheet.stops.length === 0 ? (
          <EmptyRunSheetRow runSheet={runSheet} />
        ) : (
          <RunSheetCard
            runSheet={runSheet}
            icon="map-marker-path"
            title="Run-sheet"
            subtitle={describeCurrentStop(runSheet)}
            trailing={<Icon name="chevron-right" color="secondary" />}
          />
        )
      }
    </QueryState>
  );
}
