import { StyleSheet } from 'react-native';
import { Card, Icon, IconTile, Pill, Row, Stack, Text } from '../../../components/ui';
import { describeKpiFigure, formatKpiValue, getChangeBadge } from './kpis';
import { RiskCategoryPills } from './RiskCategoryPills';

export function KpiCard({ kpi, period, previousPeriod, onPress }) {
  const changeBadge = getChangeBadge(kpi, period, previousPeriod);
  const hasData = period[kpi.name].value !== null;
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <IconTile icon={kpi.icon} />
        <Stack gap="xs" style={styles.labels}>
          <Row justify="space-between" align="flex-start" gap="xs">
            <Text variant="bodyStrong">{kpi.title}</Text>
            <Icon name="chevron-right" color="secondary" />
          </Row>
          <Row justify="space-between" gap="sm" wrap>
            <Text variant="figure" color={hasData ? 'text' : 'secondary'}>
              {formatKpiValue(kpi, period)}
            </Text>
            {changeBadge ? <Pill {...changeBadge} /> : null}
          </Row>
          <Text variant="meta" color="secondary">
            {describeKpiFigure(kpi, period)}
            {changeBadge ? ` · was ${formatKpiValue(kpi, previousPeriod)}` : null}
          </Text>
          {kpi.name === 'breaches' ? (
            <RiskCategoryPills breachCounts={period.breachCounts} />
          ) : null}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1 } });
