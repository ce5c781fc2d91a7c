import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { EmailField } from '../../../components/account/EmailField';
import {
  Banner,
  Button,
  FormDateField,
  FormSelectField,
  FormSkeleton,
  FormTextField,
  Header,
  QueryState,
  Screen,
  Section,
} from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { userSchema } from '../../../domain/account';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useUserActions, useUserDetail } from '../../../hooks/useUsers';
import { ROLE_LABELS } from '../../../utils/labels';
import { listTimeZoneOptions, TIME_ZONE_OPTIONS } from '../../../utils/timeZones';
import { RoleOptions } from './RoleOptions';

const OPERATOR_ZONE_OPTION = { value: null, label: 'Same as the office' };

function buildDefaultValues(user, initialRole) {
  return {
    role: user?.role ?? initialRole,
    name: user?.name ?? '',
    email: user?.email ?? '',
    phone: user?.phone ?? '',
    licenceNo: user?.licenceNo ?? '',
    licenceExpiry: user?.licenceExpiry ?? null,
    baseTimeZone: user?.baseTimeZone ?? null,
  };
}

function getEmailHint(user) {
  if (!user) return 'Their one-time password goes here.';
  return user.invitation ? 'A new address gets a new one-time password.' : 'They sign in with it.';
}

function DriverFields({ control, baseTimeZone }) {
  const zoneOptions = baseTimeZone ? listTimeZoneOptions(baseTimeZone) : TIME_ZONE_OPTIONS;
  return (
    <Section title="Driving" isCompact>
      <FormTextField
        control={control}
        name="licenceNo"
        label="Licence number"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormDateField
        control={control}
        name="licenceExpiry"
        label="Licence expiry"
        hint="Managers get an alert 30 days and 7 days before."
        placeholder="Optional"
        isClearable
      />
      <FormSelectField
        control={control}
        name="baseTimeZone"
        label="Base time zone"
        hint="Their diary days follow it, wherever they drive."
        options={[OPERATOR_ZONE_OPTION, ...zoneOptions]}
      />
    </Section>
  );
}

/** Edits user, or adds one with initialRole when user is omitted. */
function UserForm({ user, initialRole }) {
  const navigation = useNavigation();
  const { toast } = useDevice();
  const { createUser, updateUser } = useUserActions();
  const form = useForm({
    resolver: zodResolver(userSchema),
    defaultValues: buildDefaultValues(user, initialRole),
  });
  const { control, formState } = form;
  const { field: roleField } = useController({ control, name: 'role' });
  const markSaved = useDiscardGuard(formState.isDirty);

  async function saveUser({ role, ...details }) {
    if (user) {
      await updateUser(user.id, details);
      markSaved();
      toast.show('Details saved');
      navigation.goBack();
    } else {
      const { id } = await createUser({ role, ...details });
      markSaved();
      navigation.replace('User', { userId: id });
    }
  }

  const { submit, errorMessage } = useFormSubmit(form, saveUser, { email_taken: 'email' });
  const title = user ? 'Edit user' : `Add ${ROLE_LABELS[roleField.value].toLowerCase()}`;
  const hasDriverDetails = Boolean(user?.licenceNo || user?.licenceExpiry || user?.baseTimeZone);

  return (
    <Screen
      header={<Header title={title} subtitle={user?.name} onBack={navigation.goBack} />}
      footer={
        <>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <Button
            label={user ? 'Save changes' : 'Add and send password'}
            isLoading={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={control}
        hint={getEmailHint(user)}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        placeholder="Optional"
        inputMode="tel"
        autoComplete="off"
      />
      {user ? null : (
        <Section title="Role" isCompact>
          <RoleOptions value={roleField.value} onChange={roleField.onChange} />
        </Section>
      )}
      {roleField.value === 'driver' || hasDriverDetails ? (
        <DriverFields control={control} baseTimeZone={user?.baseTimeZone} />
      ) : null}
    </Screen>
  );
}

function ExistingUserForm({ userId }) {
  const navigation = useNavigation();
  const query = useUserDetail(userId);
  if (query.data) return <UserForm user={query.data} />;
  return (
    <Screen header={<Header title="Edit user" onBack={navigation.goBack} />}>
      <QueryState query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}

export function UserFormScreen({ route }) {
  const { userId, role = 'driver' } = route.params ?? {};
  return userId ? <ExistingUserForm userId={userId} /> : <UserForm initialRole={role} />;
}
