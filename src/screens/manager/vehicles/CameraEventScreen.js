import { DriverContactCard } from '../../../components/DriverContactCard';
import {
  Card,
  DetailRow,
  DetailSkeleton,
  Header,
  ListCard,
  ListRow,
  Pill,
  QueryState,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../components/ui';
import { VehicleLinkRow } from '../../../components/VehicleLinkRow';
import { useUser } from '../../../context/AccountContext';
import { useCameraEvent } from '../../../hooks/useCameraEvent';
import { formatCoordinates, formatDateTime, formatInteger } from '../../../utils/format';
import { ALERT_KINDS, ALERT_SEVERITY_BADGES } from '../../../utils/labels';
import { CameraEventRow, NO_DRIVER_LABEL } from './CameraEventRow';

function EventSummary({ event }) {
  const { timeZone } = useUser();
  return (
    <Card>
      <Stack>
        <ListRow
          isPadded={false}
          icon={ALERT_KINDS.camera.icon}
          tone={ALERT_SEVERITY_BADGES[event.severity].tone}
          title={event.title}
          subtitle={formatDateTime(event.occurredAt, timeZone)}
        />
        {event.description ? <Text selectable>{event.description}</Text> : null}
      </Stack>
    </Card>
  );
}

function EventFacts({ event }) {
  return (
    <ListCard>
      <VehicleLinkRow vehicle={event.vehicle} />
      {event.driver ? null : <DetailRow label="Driver" value={NO_DRIVER_LABEL} />}
      {event.speedKmh === null ? null : (
        <DetailRow label="Speed" value={`${formatInteger(event.speedKmh)} km/h`} />
      )}
      <DetailRow label="GPS" value={formatCoordinates(event) || 'Not recorded'} />
      <DetailRow label="Reported by" value={event.sourceName} />
    </ListCard>
  );
}

function RelatedEvents({ event: { relatedEvents, relatedEventCount } }) {
  const hiddenCount = relatedEventCount - relatedEvents.length;
  return (
    <Section title="Around the same time" isCompact>
      <ListCard>
        {relatedEvents.map((event) => (
          <CameraEventRow key={event.id} event={event} />
        ))}
      </ListCard>
      {hiddenCount > 0 ? (
        <Text variant="meta" color="secondary">
          {`${formatInteger(hiddenCount)} more in the vehicle’s history.`}
        </Text>
      ) : null}
    </Section>
  );
}

export function CameraEventScreen({ navigation, route }) {
  const query = useCameraEvent(route.params.cameraEventId);
  const event = query.data;

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <Header
          title="Camera event"
          subtitle={event?.vehicle.rego}
          onBack={navigation.goBack}
          trailing={event && <Pill {...ALERT_SEVERITY_BADGES[event.severity]} />}
        />
      }
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            <EventSummary event={event} />
            {event.driver ? <DriverContactCard driver={event.driver} /> : null}
            <EventFacts event={event} />
            {event.relatedEventCount > 0 ? <RelatedEvents event={event} /> : null}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
