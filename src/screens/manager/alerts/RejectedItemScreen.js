import { useState } from 'react';
import { DriverContactCard } from '../../../components/DriverContactCard';
import {
  Banner,
  Button,
  Card,
  DetailRow,
  DetailSkeleton,
  Header,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  Section,
  Text,
} from '../../../components/ui';
import { VehicleLinkRow } from '../../../components/VehicleLinkRow';
import { useUser } from '../../../context/AccountContext';
import { useRejectedItem } from '../../../hooks/useAlerts';
import { useVehicle } from '../../../hooks/useVehicles';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatDateTime, joinDetails } from '../../../utils/format';
import { getChecklistItemIcon } from '../../../utils/labels';
import { formatCode, RECORD_TITLES, summarizeRejectedPayload } from './rejectedRecord';

const MAX_SHOWN_PAYLOAD_LENGTH = 20_000;

function NamedVehicleRow({ vehicleId }) {
  const { data: vehicle, isPending } = useVehicle(vehicleId);
  if (vehicle) return <VehicleLinkRow vehicle={vehicle} />;
  return <ListRow icon="truck-outline" title={isPending ? 'Vehicle' : 'Vehicle not found'} />;
}

function TechnicalDetails({ item }) {
  const [isShown, setIsShown] = useState(false);
  if (!isShown) {
    return (
      <Button label="Show technical details" variant="text" onPress={() => setIsShown(true)} />
    );
  }
  const payloadText = JSON.stringify(item.payload).slice(0, MAX_SHOWN_PAYLOAD_LENGTH);
  return (
    <Section title="Technical details" isCompact>
      <Card>
        <Text variant="meta" color="secondary" selectable>
          {`${item.code}: ${item.detail}\n\n${payloadText}`}
        </Text>
      </Card>
    </Section>
  );
}

function RejectedItemDetails({ item }) {
  const { timeZone } = useUser();
  const { defects, details, vehicleIds } = summarizeRejectedPayload(item.payload, timeZone);

  return (
    <>
      {item.appliedAt ? (
        <Banner tone="success" message="The driver sent it again and it was accepted." />
      ) : (
        <Banner tone="warning" message={`Not accepted. ${getErrorMessage(item)}`} />
      )}
      <DriverContactCard driver={item.driver} />
      {defects.length > 0 ? (
        <Section title="Defects in this record" isCompact>
          <ListCard>
            {defects.map(({ code, note, severity }, index) => (
              <ListRow
                key={index}
                icon={getChecklistItemIcon(code)}
                tone={severity === 'major' ? 'danger' : 'warning'}
                title={joinDetails(formatCode(code), formatCode(severity))}
                subtitle={note}
              />
            ))}
          </ListCard>
          {item.appliedAt ? null : (
            <Text variant="meta" color="secondary">
              These are not on the vehicle’s record. Open the vehicle to raise them yourself.
            </Text>
          )}
        </Section>
      ) : null}
      <Section title="What was sent" isCompact>
        <ListCard>
          {vehicleIds.map((vehicleId) => (
            <NamedVehicleRow key={vehicleId} vehicleId={vehicleId} />
          ))}
          {details.map((detail) => (
            <DetailRow key={detail.label} {...detail} />
          ))}
          <DetailRow label="Received" value={formatDateTime(item.rejectedAt, timeZone)} />
        </ListCard>
      </Section>
      <TechnicalDetails item={item} />
    </>
  );
}

export function RejectedItemScreen({ navigation, route }) {
  const query = useRejectedItem(route.params.rejectedItemId);
  const table = query.data?.table;
  return (
    <Screen
      header={
        <Header
          title="Record not accepted"
          subtitle={RECORD_TITLES[table] ?? formatCode(table)}
          onBack={navigation.goBack}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(item) => <RejectedItemDetails item={item} />}
      </QueryState>
    </Screen>
  );
}
