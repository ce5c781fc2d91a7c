import { useState } from 'react';
import { buildFilterOptions, OptionFilter } from '../../../components/Filters';
import { Button, ChipScroller, EmptyState, Header, ListScreen } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useReportDraft, useReportHistory, useReportList } from '../../../hooks/useReports';
import { REPORT_STATUS_BADGES, REPORT_TYPES } from '../../../utils/reportLabels';
import { DriverFilter, VehicleFilter } from '../../manager/inspections/RecordFilters';
import { ReportRow } from './ReportRow';

const renderReport = ({ item }) => <ReportRow report={item} />;

function DriverReports({ navigation }) {
  const hasDraft = Boolean(useReportDraft().draft.id);
  return (
    <ListScreen
      {...useReportHistory()}
      header={<Header title="My reports" onBack={navigation.goBack} />}
      footer={
        <Button
          label={hasDraft ? 'Finish your draft' : 'New report'}
          icon={hasDraft ? 'pencil-outline' : 'plus'}
          onPress={() => navigation.navigate('ReportForm')}
        />
      }
      renderItem={renderReport}
      empty={
        <EmptyState
          illustration="document"
          title="No reports"
          message="Report an incident, a fine or damage here. It works without signal."
        />
      }
    />
  );
}

function FleetReports({ navigation, route }) {
  const { vehicleId, driverId } = route.params ?? {};
  const [filters, setFilters] = useState({ vehicleId, driverId });
  const list = useReportList(filters);
  const buildSetter = (name) => (value) => setFilters({ ...filters, [name]: value });

  return (
    <ListScreen
      {...list}
      header={
        <Header
          title="Reports"
          subtitle="Incidents, infringements and damage"
          onBack={navigation.goBack}
        />
      }
      listHeader={
        <ChipScroller>
          <OptionFilter
            label="Status"
            options={buildFilterOptions(REPORT_STATUS_BADGES)}
            value={filters.status}
            onChange={buildSetter('status')}
          />
          <OptionFilter
            label="Type"
            options={buildFilterOptions(REPORT_TYPES)}
            value={filters.type}
            onChange={buildSetter('type')}
          />
          <VehicleFilter vehicleId={filters.vehicleId} onChange={buildSetter('vehicleId')} />
          <DriverFilter
            driverId={filters.driverId}
            knownDrivers={list.items.map(({ driver }) => driver)}
            onChange={buildSetter('driverId')}
          />
        </ChipScroller>
      }
      renderItem={renderReport}
      empty={
        Object.values(filters).some(Boolean) ? (
          <EmptyState
            illustration="search"
            title="No reports match"
            action={{ label: 'Clear filters', onPress: () => setFilters({}) }}
          />
        ) : (
          <EmptyState
            illustration="document"
            title="No reports"
            message="What drivers report from their phones is listed here."
          />
        )
      }
    />
  );
}

export function ReportsScreen(props) {
  return useUser().role === 'driver' ? <DriverReports {...props} /> : <FleetReports {...props} />;
}
