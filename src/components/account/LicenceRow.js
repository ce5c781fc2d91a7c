import { useNow } from '../../hooks/useClock';
import { formatCount, formatDate } from '../../utils/format';
import { countDaysBetween, getDayKey } from '../../utils/time';
import { ListRow, Pill } from '../ui';

const EXPIRY_WARNING_DAYS = 30;

function getExpiryBadge(daysLeft) {
  if (daysLeft < 0) return { label: 'Expired', tone: 'danger' };
  if (daysLeft === 0) return { label: 'Expires today', tone: 'danger' };
  if (daysLeft > EXPIRY_WARNING_DAYS) return { label: 'Current', tone: 'success', icon: 'check' };
  return { label: `${formatCount(daysLeft, 'day')} left`, tone: 'warning' };
}

export function LicenceRow({ user: { licenceNo, licenceExpiry, timeZone } }) {
  const todayKey = getDayKey(useNow(), timeZone);
  const badge = licenceExpiry && getExpiryBadge(countDaysBetween(todayKey, licenceExpiry));
  return (
    <ListRow
      icon="card-account-details-outline"
      tone={badge?.tone ?? 'neutral'}
      title={licenceNo ? `Licence ${licenceNo}` : 'No licence number'}
      subtitle={licenceExpiry ? `Expiry ${formatDate(licenceExpiry)}` : 'No expiry recorded'}
      trailing={badge ? <Pill {...badge} /> : null}
    />
  );
}
