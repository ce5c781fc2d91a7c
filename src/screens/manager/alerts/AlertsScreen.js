import { useState } from 'react';
import { buildFilterOptions, OptionFilter } from '../../../components/Filters';
import { ChipScroller, EmptyState, Header, ListScreen, Pill } from '../../../components/ui';
import { useAlertCounts, useAlertList } from '../../../hooks/useAlerts';
import { ALERT_KINDS, ALERT_SEVERITY_BADGES } from '../../../utils/labels';
import { AlertCard } from './AlertCard';

const STATUS_OPTIONS = [
  { value: 'open', label: 'New' },
  { value: 'acknowledged', label: 'Acknowledged' },
  { value: 'resolved', label: 'Resolved' },
];

const FILTERS = [
  {
    name: 'severity',
    label: 'Severity',
    options: buildFilterOptions(ALERT_SEVERITY_BADGES).reverse(),
  },
  { name: 'kind', label: 'Type', options: buildFilterOptions(ALERT_KINDS) },
  { name: 'status', label: 'Status', options: STATUS_OPTIONS },
];

export function AlertsScreen() {
  const [filters, setFilters] = useState({});
  const list = useAlertList(filters);
  const criticalCount = useAlertCounts()?.critical;
  const isFiltered = Object.values(filters).some(Boolean);

  return (
    <ListScreen
      {...list}
      isGrouped={false}
      header={
        <Header
          title="Alerts"
          trailing={
            criticalCount ? <Pill label={`${criticalCount} new critical`} tone="danger" /> : null
          }
        />
      }
      listHeader={
        <ChipScroller>
          {FILTERS.map(({ name, label, options }) => (
            <OptionFilter
              key={name}
              label={label}
              options={options}
              value={filters[name]}
              onChange={(value) => setFilters({ ...filters, [name]: value })}
            />
          ))}
        </ChipScroller>
      }
      renderItem={({ item }) => <AlertCard alert={item} />}
      empty={
        <EmptyState
          illustration={isFiltered ? 'search' : 'bell'}
          title="No alerts"
          message={
            isFiltered
              ? 'None match these filters.'
              : 'Defects, fatigue, licences, regos and services are flagged here as they come up.'
          }
          action={isFiltered ? { label: 'Clear filters', onPress: () => setFilters({}) } : null}
        />
      }
    />
  );
}
