import { useState } from 'react';
import {
  Button,
  ChipRow,
  EmptyState,
  Header,
  QueryState,
  Screen,
  Skeleton,
  Text,
} from '../../../components/ui';
import { useReadiness } from '../../../hooks/useReadiness';
import { KpiCard } from './KpiCard';
import { findPeriod, getKpi, KPIS } from './kpis';
import { PeriodStepper } from './PeriodStepper';
import { TrendCard } from './TrendCard';

const TREND_OPTIONS = KPIS.map(({ name, shortTitle }) => ({ value: name, label: shortTitle }));

const SKELETON = (
  <>
    <Skeleton height={48} />
    <Skeleton height={210} />
    <Skeleton height={110} />
    <Skeleton height={110} />
  </>
);

function KpiOverview({ periods, onOpenKpi }) {
  const [periodFrom, setPeriodFrom] = useState(null);
  const [trendKpiName, setTrendKpiName] = useState(KPIS[0].name);
  const period = findPeriod(periods, periodFrom);

  if (!periods.some((each) => KPIS.some(({ name }) => each[name].value !== null))) {
    return (
      <EmptyState
        title="No figures yet"
        message="Your KPIs appear here once drivers start shifts and keep their diaries."
      />
    );
  }
  return (
    <>
      <PeriodStepper
        periods={periods}
        period={period}
        onChange={({ from }) => setPeriodFrom(from)}
      />
      <TrendCard kpi={getKpi(trendKpiName)} periods={periods} period={period} />
      <ChipRow options={TREND_OPTIONS} value={trendKpiName} onChange={setTrendKpiName} />
      {KPIS.map((kpi) => (
        <KpiCard
          key={kpi.name}
          kpi={kpi}
          period={period}
          previousPeriod={periods[periods.indexOf(period) - 1]}
          onPress={() => onOpenKpi({ kpiName: kpi.name, periodFrom: period.from })}
        />
      ))}
    </>
  );
}

export function AuditReadinessScreen({ navigation }) {
  const query = useReadiness();
  return (
    <Screen
      header={
        <Header title="Audit readiness" subtitle="Four-weekly KPIs" onBack={navigation.goBack} />
      }
      footer={
        <Button
          label="Export evidence"
          icon="folder-zip-outline"
          onPress={() => navigation.navigate('EvidenceExports')}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={SKELETON}>
        {({ periods }) => (
          <KpiOverview
            periods={periods}
            onOpenKpi={(params) => navigation.navigate('Kpi', params)}
          />
        )}
      </QueryState>
      <Text variant="meta" color="secondary" align="center">
        These figures help you prepare for an audit. Haulbook claims no accreditation.
      </Text>
    </Screen>
  );
}
