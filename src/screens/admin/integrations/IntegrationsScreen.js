import {
  EmptyState,
  Header,
  ListCard,
  ListRow,
  Pill,
  QueryState,
  Screen,
  Section,
} from '../../../components/ui';
import { getIntegrationState } from '../../../domain/integration';
import { useNow } from '../../../hooks/useClock';
import { useIntegrations } from '../../../hooks/useIntegrations';
import { formatAge, formatCount } from '../../../utils/format';
import { describeKind, KIND_LABELS, STATE_BADGES } from './integrationLabels';

function IntegrationRow({ integration, onPress }) {
  const now = useNow();
  const { kind, lastSuccessAt, name, pendingEventCount } = integration;
  const activity = [
    lastSuccessAt && `Last worked ${formatAge(now - Date.parse(lastSuccessAt))}`,
    pendingEventCount > 0 && `${formatCount(pendingEventCount, 'event')} waiting`,
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <ListRow
      icon={KIND_LABELS[kind].icon}
      title={name}
      subtitle={activity || describeKind(integration)}
      trailing={<Pill {...STATE_BADGES[getIntegrationState(integration)]} />}
      onPress={onPress}
    />
  );
}

export function IntegrationsScreen({ navigation }) {
  const query = useIntegrations();

  function renderIntegrations({ items }) {
    return (
      <>
        {items.length === 0 ? (
          <EmptyState
            illustration="truck"
            title="Nothing connected yet"
            message="Connect the systems you already use, so nobody types things twice."
          />
        ) : null}
        <ListCard>
          {items.map((integration) => (
            <IntegrationRow
              key={integration.id}
              integration={integration}
              onPress={() => navigation.navigate('Integration', { integrationId: integration.id })}
            />
          ))}
        </ListCard>
        <Section title="Add an integration" isCompact>
          <ListCard>
            {Object.entries(KIND_LABELS).map(([kind, { name, icon, description }]) => (
              <ListRow
                key={kind}
                icon={icon}
                title={name}
                subtitle={description}
                aria-label={`Add ${name}`}
                onPress={() => navigation.navigate('IntegrationForm', { kind })}
              />
            ))}
          </ListCard>
        </Section>
      </>
    );
  }

  return (
    <Screen
      header={<Header title="Integrations" onBack={navigation.goBack} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{renderIntegrations}</QueryState>
    </Screen>
  );
}
