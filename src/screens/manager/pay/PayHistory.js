import { ListCard, ListRow, Section } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { formatDateTime, formatKm, formatMoney, joinDetails } from '../../../utils/format';
import { toEpochMs } from '../../../utils/time';
import { formatMoneyChange, formatPeriod } from './payLabels';

function describeApproval(approval, index, approvals) {
  const overlapsEarlier = approvals
    .slice(0, index)
    .some(
      (each) => each.periodStart <= approval.periodEnd && each.periodEnd >= approval.periodStart,
    );
  const formatAmount = overlapsEarlier ? formatMoneyChange : formatMoney;
  const title = `Approved ${formatAmount(approval.amount)}`;
  return { ...approval, title, icon: 'check', tone: 'success' };
}

function listHistoryEntries({ approvals, flags, distances }) {
  return [
    ...flags.map((flag) => ({ ...flag, title: 'Flagged', icon: 'flag-outline', tone: 'warning' })),
    ...distances.map((distance) => ({
      ...distance,
      title: `Distance set to ${formatKm(distance.actualKm)}`,
      icon: 'map-marker-distance',
    })),
    ...approvals.map(describeApproval),
  ].sort((first, second) => toEpochMs(first.recordedAt) - toEpochMs(second.recordedAt));
}

export function PayHistory({ line }) {
  const { timeZone } = useUser();
  const entries = listHistoryEntries(line);
  if (entries.length === 0) return null;

  function describeEntry({ periodStart, periodEnd, recordedByName, recordedAt, note }) {
    const author = joinDetails(recordedByName, formatDateTime(recordedAt, timeZone));
    const isSamePeriod = periodStart === line.periodStart && periodEnd === line.periodEnd;
    const period = isSamePeriod ? null : `For ${formatPeriod(periodStart, periodEnd)}`;
    return [note && `“${note}”`, period, author].filter(Boolean).join('\n');
  }

  return (
    <Section title="History" isCompact>
      <ListCard>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            icon={entry.icon}
            tone={entry.tone}
            title={entry.title}
            subtitle={describeEntry(entry)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
