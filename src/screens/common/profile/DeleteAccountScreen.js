import {
  Banner,
  Button,
  FormTextField,
  Header,
  ListCard,
  ListRow,
  Pill,
  Screen,
  Section,
  Text,
  useConfirm,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useAccountDeletionForm } from '../../../hooks/useAccountDeletionForm';
import { useConnection } from '../../../hooks/useConnection';
import { useSyncStatus } from '../../../hooks/useOutbox';
import { formatCount } from '../../../utils/format';

function ErasedDataSection() {
  return (
    <Section title="Erased now" isCompact>
      <ListCard>
        <ListRow
          icon="key-outline"
          tone="danger"
          title="Login and contact details"
          subtitle="Password, e-mail and phone number"
        />
        <ListRow
          icon="map-marker-off-outline"
          tone="danger"
          title="Location history"
          subtitle="Your tracking on the Live Map"
        />
        <ListRow
          icon="cellphone-remove"
          tone="danger"
          title="Your data on this phone"
          subtitle="Records, drafts, photos and routes"
        />
      </ListCard>
    </Section>
  );
}

function RetainedDataSection({ operatorName }) {
  return (
    <Section title="Kept by law" isCompact>
      <ListCard>
        <ListRow
          icon="book-open-outline"
          title="Work records"
          subtitle="Diaries, inspections, rosters, PODs and reports"
          trailing={<Pill label="3 years" tone="primary" />}
        />
        <ListRow
          icon="cash-multiple"
          title="Pay records"
          subtitle="Hours, rates and approvals"
          trailing={<Pill label="7 years" tone="primary" />}
        />
      </ListCard>
      <Text variant="meta" color="secondary">
        {operatorName} keeps these with your name, licence number, signatures and where they were
        recorded. Then they are removed, photos included. An open defect stays until it is fixed.
      </Text>
    </Section>
  );
}

function UnsentRecordsBanner({ onReview }) {
  const { unsentItems, failedCount } = useSyncStatus();
  if (unsentItems.length === 0) return null;
  const message =
    failedCount > 0
      ? `${formatCount(failedCount, 'record')} could not be sent. Try again or remove before you delete.`
      : `${formatCount(unsentItems.length, 'unsent record')} will be sent first.`;
  return (
    <Banner tone="warning" message={message} action={{ label: 'Review', onPress: onReview }} />
  );
}

export function DeleteAccountScreen({ navigation }) {
  const { name, operatorName } = useUser();
  const { isOnline } = useConnection();
  const confirm = useConfirm();
  const { form, submit, errorMessage } = useAccountDeletionForm(() =>
    confirm({
      icon: 'account-remove-outline',
      tone: 'danger',
      title: 'Delete your account?',
      message: `This cannot be undone, not even by ${operatorName}.`,
      confirmLabel: 'Delete for good',
    }),
  );

  return (
    <Screen
      header={<Header title="Delete my account" subtitle={name} onBack={navigation.goBack} />}
      footer={
        <>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <Button
            variant="danger"
            label="Delete account"
            isLoading={form.formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {isOnline ? null : (
        <Banner
          tone="warning"
          icon="wifi-off"
          message="You need a signal to delete your account."
        />
      )}
      <UnsentRecordsBanner onReview={() => navigation.navigate('Outbox')} />
      <ErasedDataSection />
      <RetainedDataSection operatorName={operatorName} />
      <FormTextField
        control={form.control}
        name="currentPassword"
        label="Your password"
        isPassword
        autoComplete="current-password"
        returnKeyType="done"
      />
    </Screen>
  );
}
