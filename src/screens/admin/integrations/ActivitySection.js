import { ListCard, ListRow, Section } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { getIntegrationState } from '../../../domain/integration';
import { useNow } from '../../../hooks/useClock';
import { describeCallFailure } from '../../../utils/errorMessages/integrations';
import { formatCount, formatRelativeTime } from '../../../utils/format';

function describePendingEvents({ isEnabled, pendingEventCount }) {
  if (pendingEventCount === 0) return 'None';
  const count = formatCount(pendingEventCount, 'event');
  return isEnabled ? `${count}. Haulbook keeps trying.` : `${count}, held while it is off.`;
}

export function ActivitySection({ integration }) {
  const { lastErrorAt, lastErrorCode, lastErrorDetail, lastSuccessAt, url } = integration;
  const { timeZone } = useUser();
  const now = useNow();
  const formatInstant = (instant) => formatRelativeTime(instant, now, timeZone);

  return (
    <Section title="Activity" isCompact>
      <ListCard>
        <ListRow
          icon={lastSuccessAt ? 'check' : 'clock-outline'}
          tone={lastSuccessAt ? 'success' : 'neutral'}
          title={url ? 'Last success' : 'Last call accepted'}
          subtitle={lastSuccessAt ? formatInstant(lastSuccessAt) : 'None yet'}
        />
        {lastErrorAt ? (
          <ListRow
            icon="alert-circle-outline"
            tone={getIntegrationState(integration) === 'failing' ? 'danger' : 'neutral'}
            title="Last error"
            subtitle={`${formatInstant(lastErrorAt)}\n${describeCallFailure(lastErrorCode, lastErrorDetail)}`}
          />
        ) : null}
        {url ? (
          <ListRow
            icon="tray-arrow-up"
            tone={integration.pendingEventCount > 0 ? 'warning' : 'neutral'}
            title="Waiting to send"
            subtitle={describePendingEvents(integration)}
          />
        ) : null}
      </ListCard>
    </Section>
  );
}
