import { useState } from 'react';
import { OptionFilter } from '../../../components/Filters';
import { InspectionRow } from '../../../components/InspectionRow';
import {
  ChipRow,
  ChipScroller,
  EmptyState,
  Header,
  ListScreen,
  SearchField,
} from '../../../components/ui';
import { useInspectionList } from '../../../hooks/useInspections';
import { useSearch } from '../../../hooks/useSearch';
import { INSPECTION_KIND_LABELS } from '../../../utils/labels';
import { DateRangeFilter } from './DateRangeFilter';
import { DriverFilter, VehicleFilter } from './RecordFilters';

const OUTCOME_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'major', label: 'Major' },
  { value: 'minor', label: 'Minor' },
  { value: 'flagged', label: 'Flagged' },
  { value: 'clear', label: 'No defects' },
];

const KIND_OPTIONS = Object.entries(INSPECTION_KIND_LABELS).map(([value, label]) => ({
  value,
  label,
}));

function getInitialFilters({ driverId, isFlagged, vehicleId } = {}) {
  return { driverId, vehicleId, outcome: isFlagged ? 'flagged' : undefined };
}

function buildParams({ outcome, ...filters }) {
  return outcome === 'flagged' ? { ...filters, isFlagged: true } : { ...filters, result: outcome };
}

export function InspectionsScreen({ navigation, route }) {
  const [filters, setFilters] = useState(() => getInitialFilters(route.params));
  const { search, searchFieldProps } = useSearch();
  const list = useInspectionList({ ...buildParams(filters), search });
  const updateFilters = (changes) => setFilters({ ...filters, ...changes });
  const isFiltered = Boolean(search) || Object.values(filters).some(Boolean);

  function clearFilters() {
    setFilters({});
    searchFieldProps.onChangeText('');
  }

  return (
    <ListScreen
      {...list}
      header={<Header title="Inspections" subtitle="Newest first" onBack={navigation.goBack} />}
      listHeader={
        <>
          <SearchField placeholder="Search rego or driver" {...searchFieldProps} />
          <ChipRow
            options={OUTCOME_OPTIONS}
            value={filters.outcome}
            onChange={(outcome) => updateFilters({ outcome })}
          />
          <ChipScroller>
            <VehicleFilter
              vehicleId={filters.vehicleId}
              onChange={(vehicleId) => updateFilters({ vehicleId })}
            />
            <DriverFilter
              driverId={filters.driverId}
              knownDrivers={list.items.map(({ driver }) => driver)}
              onChange={(driverId) => updateFilters({ driverId })}
            />
            <DateRangeFilter from={filters.from} to={filters.to} onChange={updateFilters} />
            <OptionFilter
              label="Type"
              options={KIND_OPTIONS}
              value={filters.kind}
              onChange={(kind) => updateFilters({ kind })}
            />
          </ChipScroller>
        </>
      }
      renderItem={({ item }) => <InspectionRow inspection={item} />}
      empty={
        isFiltered ? (
          <EmptyState
            illustration="search"
            title="No inspections match"
            action={{ label: 'Clear filters', onPress: clearFilters }}
          />
        ) : (
          <EmptyState
            title="No inspections yet"
            message="Signed pre-trips and post-trips are kept here."
          />
        )
      }
    />
  );
}
