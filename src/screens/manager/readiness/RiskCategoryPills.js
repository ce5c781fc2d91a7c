import { Pill, Row } from '../../../components/ui';
import { RISK_CATEGORY_BADGES } from '../../../utils/fatigueLabels';

const UNCATEGORISED_BADGE = { label: 'Uncategorised', tone: 'neutral' };

export function RiskCategoryPills({ breachCounts }) {
  if (breachCounts.length === 0) return null;
  return (
    <Row gap="sm" wrap>
      {breachCounts.map(({ riskCategory, count }) => {
        const { label, tone } = RISK_CATEGORY_BADGES[riskCategory] ?? UNCATEGORISED_BADGE;
        return <Pill key={label} label={`${count} ${label.toLowerCase()}`} tone={tone} />;
      })}
    </Row>
  );
}
