import { LicenceRow } from '../../../components/account/LicenceRow';
import { PersonCard } from '../../../components/account/PersonCard';
import { SignOutRow } from '../../../components/SignOutRow';
import {
  DetailRow,
  Header,
  ListCard,
  ListRow,
  Pill,
  Screen,
  Section,
  SegmentedChoice,
  Text,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useRuntime } from '../../../context/AuthContext';
import { useTheme } from '../../../context/ThemeContext';
import { PERMISSION_DETAILS } from '../../../hooks/usePermissions';
import { ROLE_LABELS } from '../../../utils/labels';
import { formatTimeZoneCity } from '../../../utils/formatTimeZoneCity';
import { PermissionRow } from './PermissionRow';

const MANAGER_PERMISSION_NAMES = ['camera'];
const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ProfileScreen({ navigation }) {
  const user = useUser();
  const { reloadUser } = useRuntime();
  const { preference, setPreference } = useTheme();
  const isDriver = user.role === 'driver';
  const permissionNames = isDriver ? Object.keys(PERMISSION_DETAILS) : MANAGER_PERMISSION_NAMES;

  return (
    <Screen header={<Header title="Profile" onBack={navigation.goBack} />} onRefresh={reloadUser}>
      <PersonCard name={user.name} email={user.email}>
        <Pill label={ROLE_LABELS[user.role]} tone="primary" />
      </PersonCard>
      <ListCard>
        {isDriver || user.licenceNo ? <LicenceRow user={user} /> : null}
        <DetailRow label="Operator" value={user.operatorName} />
        <DetailRow label="Phone" value={user.phone} />
        <DetailRow label="Time zone" value={formatTimeZoneCity(user.timeZone)} />
        {user.role === 'admin' ? (
          <ListRow
            icon="pencil-outline"
            title="Edit details"
            onPress={() => navigation.navigate('UserForm', { userId: user.id })}
          />
        ) : null}
      </ListCard>
      {user.role === 'admin' ? null : (
        <Text variant="meta" color="secondary" align="center">
          Something out of date? Ask your office to change it.
        </Text>
      )}
      <Section title="Theme" isCompact>
        <SegmentedChoice
          label="Theme"
          options={THEME_OPTIONS}
          value={preference}
          onChange={setPreference}
        />
      </Section>
      <Section title="Permissions" isCompact>
        <ListCard>
          {permissionNames.map((name) => (
            <PermissionRow key={name} name={name} />
          ))}
        </ListCard>
      </Section>
      <Section title="Account" isCompact>
        <ListCard>
          <ListRow
            icon="lock-outline"
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <SignOutRow />
          <ListRow
            icon="account-remove-outline"
            tone="danger"
            title="Delete my account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
