import { useState } from 'react';
import { buildFilterOptions, OptionFilter } from '../../../components/Filters';
import { VehiclePicker } from '../../../components/pickers/VehiclePicker';
import { Button, ChipScroller, EmptyState, Header, ListScreen } from '../../../components/ui';
import { useDefectList } from '../../../hooks/useDefects';
import { DEFECT_SEVERITY_BADGES } from '../../../utils/labels';
import { VehicleFilter } from '../inspections/RecordFilters';
import { DefectRow } from './DefectRow';

const STATUS_FILTERS = {
  open: { label: 'Open', statuses: ['open'] },
  deferred: { label: 'Deferred', statuses: ['deferred'] },
  signedOff: { label: 'Driver to confirm', statuses: ['repaired', 'no_repair_needed'] },
  confirmed: { label: 'Confirmed', statuses: ['confirmed'] },
};

export function DefectsScreen({ navigation, route }) {
  const [filters, setFilters] = useState({ vehicleId: route.params?.vehicleId });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { severity, status, vehicleId } = filters;
  const list = useDefectList({ severity, vehicleId, status: STATUS_FILTERS[status]?.statuses });
  const updateFilters = (changes) => setFilters({ ...filters, ...changes });
  const openRaiseDefect = (id) => navigation.navigate('RaiseDefect', { vehicleId: id });

  return (
    <ListScreen
      {...list}
      header={
        <Header
          title="Defects"
          subtitle="Most urgent first"
          onBack={navigation.goBack}
          trailing={
            <Button
              label="Raise"
              aria-label="Raise a defect"
              icon="plus"
              size="small"
              onPress={() => (vehicleId ? openRaiseDefect(vehicleId) : setIsPickerOpen(true))}
            />
          }
        />
      }
      listHeader={
        <ChipScroller>
          <VehicleFilter
            vehicleId={vehicleId}
            onChange={(id) => updateFilters({ vehicleId: id })}
          />
          <OptionFilter
            label="Status"
            options={buildFilterOptions(STATUS_FILTERS)}
            value={status}
            onChange={(value) => updateFilters({ status: value })}
          />
          <OptionFilter
            label="Severity"
            options={buildFilterOptions(DEFECT_SEVERITY_BADGES)}
            value={severity}
            onChange={(value) => updateFilters({ severity: value })}
          />
        </ChipScroller>
      }
      renderItem={({ item }) => <DefectRow defect={item} />}
      empty={
        severity || status ? (
          <EmptyState
            illustration="search"
            title="No defects match"
            action={{ label: 'Clear filters', onPress: () => setFilters({}) }}
          />
        ) : (
          <EmptyState
            illustration="wrench"
            title="No defects"
            message="Faults that drivers report, or that you raise, are listed here."
          />
        )
      }
    >
      <VehiclePicker
        title="Which vehicle has the defect?"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={({ id }) => openRaiseDefect(id)}
      />
    </ListScreen>
  );
}
