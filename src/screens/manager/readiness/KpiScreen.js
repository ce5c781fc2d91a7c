import {
  DetailSkeleton,
  EmptyState,
  Header,
  ListScreen,
  ListSkeleton,
  QueryState,
  Screen,
  Text,
} from '../../../components/ui';
import { useKpiRecords, useReadiness } from '../../../hooks/useReadiness';
import { KpiRecordRow } from './KpiRecordRow';
import { findPeriod, getKpi } from './kpis';
import { PeriodStepper } from './PeriodStepper';
import { RiskCategoryPills } from './RiskCategoryPills';
import { TrendCard } from './TrendCard';

// A diary day has no id of its own.
const getRecordKey = (record) => record.id ?? `${record.driverId}/${record.day}`;

function KpiRecordList({ header, kpi, periods, period, onChangePeriod }) {
  const { query, items } = useKpiRecords(kpi.recordType, period);
  const isBreachList = kpi.name === 'breaches';
  const emptyState = (
    <EmptyState
      illustration="calendar"
      title={isBreachList ? 'No possible breaches' : kpi.emptyMessage}
      message="There is nothing to show for this period."
    />
  );
  return (
    <ListScreen
      header={header}
      query={query}
      // Placeholder data is the previous period's, which must not appear under this one's figure.
      items={query.isPlaceholderData ? [] : items}
      keyExtractor={getRecordKey}
      listHeader={
        <>
          <PeriodStepper periods={periods} period={period} onChange={onChangePeriod} />
          <TrendCard kpi={kpi} periods={periods} period={period} />
          {isBreachList ? <RiskCategoryPills breachCounts={period.breachCounts} /> : null}
          <Text variant="meta" color="secondary">
            {kpi.definition}
          </Text>
        </>
      }
      renderItem={({ item }) => <KpiRecordRow kpi={kpi} record={item} />}
      empty={query.isPlaceholderData ? <ListSkeleton /> : emptyState}
    />
  );
}

export function KpiScreen({ navigation, route }) {
  const query = useReadiness();
  const kpi = getKpi(route.params.kpiName);
  const header = (
    <Header title={kpi.shortTitle} subtitle="Audit readiness" onBack={navigation.goBack} />
  );

  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryState query={query} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }
  return (
    <KpiRecordList
      header={header}
      kpi={kpi}
      periods={query.data.periods}
      period={findPeriod(query.data.periods, route.params.periodFrom)}
      onChangePeriod={({ from }) => navigation.setParams({ periodFrom: from })}
    />
  );
}
