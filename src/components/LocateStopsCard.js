import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAddressLookup } from '../hooks/useAddressLookup';
import { useRunWithErrorDialog } from '../hooks/useErrorDialog';
import { useLocateStops } from '../hooks/useLocateStops';
import { useShiftRunSheet } from '../hooks/useManagerRunSheets';
import { formatCount } from '../utils/format';
import { Banner, Button, Card, ListCard, ListRow, Section, Stack, Text } from './ui';

const FAILURE_MESSAGES = {
  geocoder_unavailable:
    'This phone could not look them all up. Check your signal, then try again in a minute.',
  geocoder_permission_missing: 'Android looks up addresses only for apps with location access.',
};

/** Follows the run-sheet, so that a stop shows as found once it has been edited. */
function UnmatchedStopRow({ stop }) {
  const navigation = useNavigation();
  const { id, shiftId } = stop;
  const latestStop = useShiftRunSheet(shiftId).data?.stops.find((each) => each.id === id) ?? stop;
  const isLocated = latestStop.lat !== null;
  return (
    <ListRow
      icon={isLocated ? 'check' : 'map-marker-question-outline'}
      tone={isLocated ? 'success' : 'warning'}
      title={latestStop.siteName}
      subtitle={isLocated ? 'Now on the map' : latestStop.address}
      onPress={() => navigation.navigate('StopForm', { shiftId, stopId: id })}
    />
  );
}

function LookupResult({ unmatchedStops }) {
  if (unmatchedStops.length === 0) {
    return <Banner tone="success" message="Every stop is on the map." />;
  }
  return (
    <Section title="Addresses not found" isCompact>
      <Text variant="meta" color="secondary">
        Open each one to fix its address or paste its coordinates.
      </Text>
      <ListCard>
        {unmatchedStops.map((stop) => (
          <UnmatchedStopRow key={stop.id} stop={stop} />
        ))}
      </ListCard>
    </Section>
  );
}

/** Offers to find the stopCount stops of these shifts that have no map position. */
export function LocateStopsCard({ shiftIds, stopCount }) {
  const locateStops = useLocateStops();
  const { requestPermission } = useAddressLookup();
  const runWithErrorDialog = useRunWithErrorDialog();
  const [outcome, setOutcome] = useState(null);

  function findStops() {
    return runWithErrorDialog('Could not save the positions', async () => {
      setOutcome(await locateStops(shiftIds));
    });
  }

  async function allowAndFindStops() {
    if (await requestPermission()) await findStops();
  }

  if (outcome && !outcome.failure) return <LookupResult unmatchedStops={outcome.unmatchedStops} />;

  const needsPermission = outcome?.failure === 'geocoder_permission_missing';
  return (
    <Card>
      <Stack>
        <ListRow
          isPadded={false}
          icon="map-marker-off-outline"
          tone="warning"
          title={`${formatCount(stopCount, 'stop')} not on the map`}
          subtitle="Drivers get directions only to stops with a position."
        />
        {outcome?.failure ? (
          <Banner tone="warning" message={FAILURE_MESSAGES[outcome.failure]} />
        ) : null}
        <Button
          label={needsPermission ? 'Allow and find addresses' : 'Find addresses'}
          icon="map-search-outline"
          variant="secondary"
          size="small"
          onPress={needsPermission ? allowAndFindStops : findStops}
        />
      </Stack>
    </Card>
  );
}
