import { DetailRow, ListCard, Pill, Sheet, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { formatServiceLimits } from '../../../utils/compliance';
import { formatDate, formatDateTime, formatKm, formatMoney } from '../../../utils/format';

const ON_TIME_BADGE = { label: 'On time', tone: 'success', icon: 'check' };
const LATE_BADGE = { label: 'Late', tone: 'warning' };

export function ServiceRecordSheet({ record, onClose }) {
  const { timeZone } = useUser();
  const dueLimits = formatServiceLimits(record.dueKm, record.dueDate);
  const nextLimits = formatServiceLimits(record.nextServiceKm, record.nextServiceDate);
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Service record"
      subtitle={formatDate(record.date)}
      trailing={
        record.isOnTime === null ? null : (
          <Pill {...(record.isOnTime ? ON_TIME_BADGE : LATE_BADGE)} />
        )
      }
    >
      <Text>{record.work}</Text>
      <ListCard>
        <DetailRow label="Cost" value={formatMoney(record.cost)} />
        {record.odometerKm === null ? null : (
          <DetailRow label="Odometer" value={formatKm(record.odometerKm)} />
        )}
        {record.provider ? <DetailRow label="Provider" value={record.provider} /> : null}
        {dueLimits ? <DetailRow label="Was due" value={dueLimits} /> : null}
        {nextLimits ? <DetailRow label="Next due" value={nextLimits} /> : null}
      </ListCard>
      <Text variant="meta" color="secondary">
        Added by {record.recordedByName}, {formatDateTime(record.recordedAt, timeZone)}
      </Text>
    </Sheet>
  );
}
