import { PersonCard } from '../../../components/account/PersonCard';
import { Banner, DetailRow, ListCard, Pill, Section, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { formatDate } from '../../../utils/format';
import { ROLE_LABELS } from '../../../utils/labels';
import { getDayKey } from '../../../utils/time';
import { getUserBadge } from './userLabels';

export function DeletedUserDetails({ user }) {
  const { timeZone } = useUser();
  const deletionDate = formatDate(getDayKey(user.deletedAt, timeZone));

  return (
    <>
      <PersonCard name={user.name} email="Contact details erased">
        <Pill label={ROLE_LABELS[user.role]} tone="primary" />
        <Pill {...getUserBadge(user)} />
      </PersonCard>
      <Banner
        icon="account-remove-outline"
        message={`They deleted their account on ${deletionDate}. If they come back, add them as a new user.`}
      />
      <Section title="Kept by law" isCompact>
        <ListCard>
          {user.licenceNo ? <DetailRow label="Licence" value={user.licenceNo} /> : null}
          <DetailRow label="Work records" value="3 years" />
          <DetailRow label="Pay records" value="7 years" />
        </ListCard>
        <Text variant="meta" color="secondary">
          Their name and licence number are removed with their last record.
        </Text>
      </Section>
    </>
  );
}
