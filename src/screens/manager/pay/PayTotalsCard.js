import { Card, Stack, StatRow, Text } from '../../../components/ui';
import { needsAttention } from '../../../domain/pay';
import { formatCount, formatMoney } from '../../../utils/format';

export function PayTotalsCard({ payroll: { lines, totalAmount } }) {
  const pricedCount = lines.filter((line) => line.earnings).length;
  const countLines = (status) => lines.filter((line) => line.status === status).length;
  const share = pricedCount > 0 && pricedCount < lines.length ? `${pricedCount} of ` : '';

  return (
    <Card tone="primary">
      <Stack gap="sm">
        <Stack gap="xs">
          <Text variant="meta" color="onPrimarySecondary">
            {`Total for ${share}${formatCount(lines.length, 'driver')}`}
          </Text>
          <Text variant="display" color="onPrimary">
            {pricedCount > 0 ? formatMoney(totalAmount) : 'Not known yet'}
          </Text>
        </Stack>
        <StatRow
          stats={[
            { value: lines.filter(needsAttention).length, label: 'flagged' },
            { value: countLines('draft'), label: 'to approve' },
            { value: countLines('approved'), label: 'approved' },
          ]}
        />
      </Stack>
    </Card>
  );
}
