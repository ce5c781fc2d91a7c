import { Card, DetailRow, ListRow, Stack, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useClock';
import { formatMoney, formatRelativeTime, joinDetails } from '../../../utils/format';

export function RepairProposalCard({ proposal }) {
  const { timeZone } = useUser();
  const proposedTime = formatRelativeTime(proposal.proposedAt, useNow(), timeZone);
  return (
    <Card tone="tint">
      <Stack>
        <ListRow
          isPadded={false}
          icon="wrench-outline"
          title={`${proposal.sourceName} says it is fixed`}
          subtitle={joinDetails(proposedTime, 'Needs your signature')}
        />
        <Text>{proposal.work}</Text>
        <DetailRow label="Repaired by" value={proposal.repairer} />
        {proposal.cost ? <DetailRow label="Cost" value={formatMoney(proposal.cost)} /> : null}
      </Stack>
    </Card>
  );
}
