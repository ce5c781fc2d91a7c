import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Button,
  DetailSkeleton,
  EmptyState,
  Header,
  ListCard,
  ListRow,
  Pill,
  QueryState,
  Screen,
  Section,
  SwitchRow,
  useConfirm,
} from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { getIntegrationState, SCOPES_BY_KIND, usesApiKey } from '../../../domain/integration';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useIntegrationActions, useIntegrations } from '../../../hooks/useIntegrations';
import { ActivitySection } from './ActivitySection';
import { ApiKeySection } from './ApiKeySection';
import { CopyableValue } from './CopyableValue';
import { describeKind, KIND_LABELS, SCOPE_LABELS, STATE_BADGES } from './integrationLabels';
import { IssuedKeySheet } from './IssuedKeySheet';
import { TestConnectionButton } from './TestConnectionButton';

function SummaryCard({ integration }) {
  const { id, isEnabled, kind, name, scopes, url } = integration;
  const { updateIntegration } = useIntegrationActions();
  const runWithErrorDialog = useRunWithErrorDialog();

  function toggleEnabled() {
    return runWithErrorDialog('Could not save', () =>
      updateIntegration(id, { kind, name, scopes, url, isEnabled: !isEnabled }),
    );
  }

  return (
    <ListCard>
      <ListRow
        icon={KIND_LABELS[kind].icon}
        title={name}
        subtitle={describeKind(integration)}
        trailing={<Pill {...STATE_BADGES[getIntegrationState(integration)]} />}
      />
      {url ? <CopyableValue label="Address that Haulbook calls" value={url} /> : null}
      <SwitchRow
        label="Exchange data"
        hint="Changes made while this is off are not sent."
        value={isEnabled}
        onChange={toggleEnabled}
      />
    </ListCard>
  );
}

function ScopeList({ integration }) {
  const scopes = SCOPES_BY_KIND[integration.kind].filter((scope) =>
    integration.scopes.includes(scope),
  );
  return (
    <Section title="What it can do" isCompact>
      <ListCard>
        {scopes.map((scope) => {
          const { icon, name, description } = SCOPE_LABELS[scope];
          return <ListRow key={scope} icon={icon} title={name} subtitle={description} />;
        })}
      </ListCard>
    </Section>
  );
}

function RemoveRow({ integration }) {
  const navigation = useNavigation();
  const { toast } = useDevice();
  const { deleteIntegration } = useIntegrationActions();
  const confirm = useConfirm();
  const runWithErrorDialog = useRunWithErrorDialog();

  async function removeIntegration() {
    const isConfirmed = await confirm({
      icon: 'delete-outline',
      tone: 'danger',
      title: `Remove ${integration.name}?`,
      message:
        'It stops at once, and anything waiting to send is dropped. Records that it has already sent stay in Haulbook.',
      confirmLabel: 'Remove',
    });
    if (!isConfirmed) return;
    await runWithErrorDialog('Could not remove it', async () => {
      await deleteIntegration(integration.id);
      toast.show(`${integration.name} removed`);
      navigation.goBack();
    });
  }

  return (
    <ListCard>
      <ListRow
        icon="delete-outline"
        tone="danger"
        title="Remove integration"
        onPress={removeIntegration}
      />
    </ListCard>
  );
}

export function IntegrationScreen({ navigation, route }) {
  const { integrationId } = route.params;
  const query = useIntegrations();
  const { issueApiKey } = useIntegrationActions();
  const runWithErrorDialog = useRunWithErrorDialog();
  const [issuedKey, setIssuedKey] = useState(null);
  const integration = query.data?.items.find(({ id }) => id === integrationId);

  function issueKey() {
    return runWithErrorDialog('Could not issue a key', async () => {
      const { apiKey } = await issueApiKey(integrationId);
      setIssuedKey(apiKey);
    });
  }

  function renderMainAction() {
    if (integration.url || integration.keySuffix)
      return <TestConnectionButton integration={integration} />;
    return <Button label="Issue API key" icon="key-outline" onPress={issueKey} />;
  }

  function renderDetails() {
    if (!integration) {
      return (
        <EmptyState
          illustration="search"
          title="This integration is not in the list"
          message="It may have been removed."
          action={{ label: 'See integrations', onPress: navigation.goBack }}
        />
      );
    }
    return (
      <>
        <SummaryCard integration={integration} />
        <ActivitySection integration={integration} />
        {usesApiKey(integration) ? (
          <ApiKeySection integration={integration} onIssueKey={issueKey} />
        ) : null}
        <ScopeList integration={integration} />
        <RemoveRow integration={integration} />
        {issuedKey ? (
          <IssuedKeySheet
            integration={integration}
            apiKey={issuedKey}
            onClose={() => setIssuedKey(null)}
          />
        ) : null}
      </>
    );
  }

  const editButton = (
    <Button
      label="Edit"
      icon="pencil-outline"
      size="small"
      variant="secondary"
      onPress={() =>
        navigation.navigate('IntegrationForm', { kind: integration.kind, integration })
      }
    />
  );

  return (
    <Screen
      header={
        <Header
          title="Integration"
          onBack={navigation.goBack}
          trailing={integration && editButton}
        />
      }
      footer={integration && renderMainAction()}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {renderDetails}
      </QueryState>
    </Screen>
  );
}
