import { useState } from 'react';
import {
  Avatar,
  Banner,
  Button,
  ChipRow,
  EmptyState,
  Header,
  ListRow,
  ListScreen,
  Pill,
  SearchField,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useClock';
import { useSearch } from '../../../hooks/useSearch';
import { useMailStatus, useUserList } from '../../../hooks/useUsers';
import { formatCount, formatRecentTime, joinDetails } from '../../../utils/format';
import { ROLE_LABELS } from '../../../utils/labels';
import { getUserBadge } from './userLabels';

const ROLE_FILTERS = [
  { value: undefined, label: 'All roles' },
  { value: 'driver', label: 'Drivers' },
  { value: 'manager', label: 'Managers' },
  { value: 'admin', label: 'Admins' },
];
const STATUS_FILTERS = [
  { value: undefined, label: 'Any status' },
  { value: 'active', label: 'Active' },
  { value: 'invited', label: 'Invited' },
  { value: 'deactivated', label: 'Deactivated' },
  { value: 'deleted', label: 'Deleted' },
];

function MailDelayBanner() {
  const mailStatus = useMailStatus();
  const { timeZone } = useUser();
  const now = useNow();
  if (!mailStatus?.delayedCount) return null;
  const waiting = formatCount(mailStatus.delayedCount, 'e-mail');
  const since = formatRecentTime(mailStatus.delayedSince, now, timeZone);
  return (
    <Banner
      tone="warning"
      icon="email-alert-outline"
      message={`${waiting} waiting since ${since}. Haulbook keeps trying. If this lasts, tell whoever runs your server.`}
    />
  );
}

function UserRow({ user, isEmailShown, onPress }) {
  const isSelf = user.id === useUser().id;
  const badge = getUserBadge(user);
  return (
    <ListRow
      leading={<Avatar name={user.name} />}
      title={isSelf ? `${user.name} (you)` : user.name}
      subtitle={joinDetails(ROLE_LABELS[user.role], isEmailShown && user.email)}
      trailing={badge ? <Pill {...badge} /> : null}
      onPress={onPress}
    />
  );
}

export function UsersScreen({ navigation }) {
  const { search, searchFieldProps } = useSearch();
  const [role, setRole] = useState();
  const [status, setStatus] = useState();
  const list = useUserList({ search, role, status });

  function clearFilters() {
    searchFieldProps.onChangeText('');
    setRole(undefined);
    setStatus(undefined);
  }

  return (
    <ListScreen
      {...list}
      header={
        <Header
          title="Users"
          onBack={navigation.goBack}
          trailing={
            <Button
              size="small"
              icon="plus"
              label="Add user"
              onPress={() => navigation.navigate('UserForm', { role })}
            />
          }
        />
      }
      listHeader={
        <>
          <MailDelayBanner />
          <SearchField placeholder="Search name or e-mail" {...searchFieldProps} />
          <ChipRow options={ROLE_FILTERS} value={role} onChange={setRole} />
          <ChipRow options={STATUS_FILTERS} value={status} onChange={setStatus} />
        </>
      }
      renderItem={({ item }) => (
        <UserRow
          user={item}
          isEmailShown={Boolean(search)}
          onPress={() => navigation.navigate('User', { userId: item.id })}
        />
      )}
      empty={
        <EmptyState
          illustration="people"
          title="No one matches"
          message="Try another name, role or status."
          action={{ label: 'Show everyone', onPress: clearFilters }}
        />
      }
    />
  );
}
