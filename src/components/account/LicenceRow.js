import { useNow } from '../../hooks/useClock';
import { getExpiryStatus } from '../../utils/compliance';
import { formatDate } from '../../utils/format';
import { getDayKey } from '../../utils/time';
import { ListRow, Pill } from '../ui';

export function LicenceRow({ user: { licenceNo, licenceExpiry, timeZone } }) {
  const todayKey = getDayKey(useNow(), timeZone);
  const { label, tone } = getExpiryStatus(licenceExpiry, todayKey);
  return (
    <ListRow
      icon="card-account-details-outline"
      tone={tone}
      title={licenceNo ? `Licence ${licenceNo}` : 'No licence number'}
      subtitle={licenceExpiry ? `Expiry ${formatDate(licenceExpiry)}` : 'No expiry recorded'}
      trailing={licenceExpiry ? <Pill label={label} tone={tone} /> : null}
    />
  );
}
