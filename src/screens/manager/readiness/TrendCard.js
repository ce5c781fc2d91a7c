import { Card, Row, Stack, Text } from '../../../components/ui';
import { describeKpiFigure, formatKpiValue } from './kpis';
import { TrendChart } from './TrendChart';

const MIN_CHART_PERIOD_COUNT = 2;

/** Drops the periods before this KPI's first data, which would leave most of its chart empty. */
function listChartPeriods(kpi, periods, selectedPeriod) {
  const firstIndex = periods.findIndex(
    (period) => period === selectedPeriod || period[kpi.name].value !== null,
  );
  return periods.slice(-Math.max(periods.length - firstIndex, MIN_CHART_PERIOD_COUNT));
}

export function TrendCard({ kpi, periods, period }) {
  const chartPeriods = listChartPeriods(kpi, periods, period);
  return (
    <Card tone="primary">
      <Stack gap="xs">
        <Text variant="meta" color="onPrimarySecondary">
          {kpi.title}
        </Text>
        <Row align="baseline" gap="sm" wrap>
          <Text variant="figure" color="onPrimary">
            {formatKpiValue(kpi, period)}
          </Text>
          <Text variant="meta" color="onPrimarySecondary">
            {describeKpiFigure(kpi, period)}
          </Text>
        </Row>
        <TrendChart kpi={kpi} periods={chartPeriods} selectedPeriod={period} />
      </Stack>
    </Card>
  );
}
