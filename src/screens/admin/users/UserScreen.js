import { useState } from 'react';
import { LicenceRow } from '../../../components/account/LicenceRow';
import { PersonCard } from '../../../components/account/PersonCard';
import {
  Banner,
  Button,
  DetailRow,
  DetailSkeleton,
  Header,
  ListCard,
  ListRow,
  Pill,
  QueryState,
  Screen,
  Section,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useUserActions, useUserDetail } from '../../../hooks/useUsers';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatDate } from '../../../utils/format';
import { ROLE_LABELS } from '../../../utils/labels';
import { getDayKey } from '../../../utils/time';
import { formatTimeZoneCity } from '../../../utils/formatTimeZoneCity';
import { DeactivationSheet } from './DeactivationSheet';
import { DeletedUserDetails } from './DeletedUserDetails';
import { DriverActivityCard } from './DriverActivityCard';
import { InvitationCard } from './InvitationCard';
import { RoleSheet } from './RoleSheet';
import { getUserBadge } from './userLabels';

const ACTIVE_BADGE = { label: 'Active', tone: 'success', icon: 'check' };
const MAIL_PROBLEM_BANNERS = {
  delayed: { tone: 'warning', message: 'E-mail to this person is delayed. Haulbook keeps trying.' },
  address_refused: {
    tone: 'danger',
    message: 'The mail server refused this address. Check it for a typo.',
  },
};

function AccessSection({ user }) {
  const [openSheet, setOpenSheet] = useState(null);
  const isSelf = user.id === useUser().id;
  const sheetProps = { user, isSelf, onClose: () => setOpenSheet(null) };

  return (
    <Section title="Access" isCompact>
      {user.isLastAdmin ? (
        <Banner icon="shield-account-outline" message={getErrorMessage({ code: 'last_admin' })} />
      ) : (
        <ListCard>
          <ListRow
            icon="account-switch-outline"
            title="Change role"
            onPress={() => setOpenSheet('role')}
          />
          {user.status === 'deactivated' ? null : (
            <ListRow
              icon="account-off-outline"
              tone="danger"
              title="Deactivate"
              onPress={() => setOpenSheet('deactivation')}
            />
          )}
        </ListCard>
      )}
      {openSheet === 'role' ? <RoleSheet {...sheetProps} /> : null}
      {openSheet === 'deactivation' ? <DeactivationSheet {...sheetProps} /> : null}
    </Section>
  );
}

function UserDetails({ user }) {
  const { timeZone } = useUser();
  const isDriver = user.role === 'driver';
  return (
    <>
      <PersonCard name={user.name} email={user.email}>
        <Pill label={ROLE_LABELS[user.role]} tone="primary" />
        <Pill {...(getUserBadge(user) ?? ACTIVE_BADGE)} />
      </PersonCard>
      {user.mailProblem ? (
        <Banner icon="email-alert-outline" {...MAIL_PROBLEM_BANNERS[user.mailProblem]} />
      ) : null}
      {user.invitation ? <InvitationCard user={user} /> : null}
      <ListCard>
        {isDriver || user.licenceNo ? <LicenceRow user={user} /> : null}
        <DetailRow label="Phone" value={user.phone} />
        <DetailRow label="Time zone" value={formatTimeZoneCity(user.timeZone)} />
        <DetailRow label="Added" value={formatDate(getDayKey(user.createdAt, timeZone))} />
      </ListCard>
      <AccessSection user={user} />
      {isDriver && !user.invitation ? (
        <Section title="Phone and shifts" isCompact>
          <DriverActivityCard user={user} />
        </Section>
      ) : null}
    </>
  );
}

export function UserScreen({ navigation, route }) {
  const { userId } = route.params;
  const query = useUserDetail(userId);
  const { toast } = useDevice();
  const { reactivateUser } = useUserActions();
  const runWithErrorDialog = useRunWithErrorDialog();

  function handleReactivate() {
    return runWithErrorDialog('Could not reactivate', async () => {
      const { name } = await reactivateUser(userId);
      toast.show(`${name} can sign in again`);
    });
  }

  const isEditable = query.data && query.data.status !== 'deleted';
  const editButton = (
    <Button
      size="small"
      variant="secondary"
      icon="pencil-outline"
      label="Edit"
      onPress={() => navigation.navigate('UserForm', { userId })}
    />
  );

  return (
    <Screen
      header={
        <Header title="User" onBack={navigation.goBack} trailing={isEditable ? editButton : null} />
      }
      footer={
        query.data?.status === 'deactivated' ? (
          <Button icon="account-check-outline" label="Reactivate" onPress={handleReactivate} />
        ) : null
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(user) =>
          user.status === 'deleted' ? (
            <DeletedUserDetails user={user} />
          ) : (
            <UserDetails user={user} />
          )
        }
      </QueryState>
    </Screen>
  );
}
