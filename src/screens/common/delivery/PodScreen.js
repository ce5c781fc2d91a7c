import { SharePdfButton } from '../../../components/SharePdfButton';
import { PhotoStrip } from '../../../components/photos';
import { SignatureImage } from '../../../components/signature';
import {
  Banner,
  Card,
  DetailRow,
  DetailSkeleton,
  Divider,
  Header,
  ListCard,
  ListRow,
  Plate,
  QueryState,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { usePod, useSharePod } from '../../../hooks/usePods';
import { formatCoordinates, formatDateTime } from '../../../utils/format';
import { describeReceiver, listLoadFacts, POD_FLAG_MESSAGES } from '../../../utils/podLabels';
import { formatStopWindow } from '../../../utils/stopLabels';

const SIGNATURE_HEIGHT = 88;
const PHOTO_SIZE = 104;

function ProofCard({ pod }) {
  const { timeZone } = useUser();
  return (
    <Card>
      <Stack>
        <ListRow
          isPadded={false}
          icon={pod.signature ? 'check-decagram-outline' : 'account-off-outline'}
          tone={pod.signature ? 'success' : 'warning'}
          title={describeReceiver(pod)}
          subtitle={formatDateTime(pod.capturedAt, timeZone)}
        />
        <Divider />
        {pod.signature ? (
          <Stack align="center">
            <SignatureImage
              signature={pod.signature}
              height={SIGNATURE_HEIGHT}
              label="Receiver’s signature"
            />
          </Stack>
        ) : (
          <Text>{pod.unavailableReason}</Text>
        )}
      </Stack>
    </Card>
  );
}

function PodDetails({ pod }) {
  const { timeZone } = useUser();
  const { flags, load, photos, stop } = pod;

  return (
    <>
      {flags.map((flag) => (
        <Banner key={flag} tone="warning" icon="flag-outline" message={POD_FLAG_MESSAGES[flag]} />
      ))}
      <ProofCard pod={pod} />
      {photos.length > 0 ? (
        <Section title="Photos" isCompact>
          <PhotoStrip photos={photos} title="Delivery" size={PHOTO_SIZE} />
        </Section>
      ) : null}
      <Section title="Delivery" isCompact>
        <ListCard>
          <ListRow icon="map-marker-outline" title={stop.siteName} subtitle={stop.address} />
          <DetailRow label="Window" value={formatStopWindow(stop, timeZone) ?? 'Any time'} />
          {listLoadFacts(load).map(({ name, label, value }) => (
            <DetailRow key={name} label={label} value={value ?? 'Not recorded'} />
          ))}
        </ListCard>
      </Section>
      <Section title="Record" isCompact>
        <ListCard>
          <DetailRow label="Driver" value={pod.driverName} />
          {pod.rego ? <DetailRow label="Vehicle" value={<Plate rego={pod.rego} />} /> : null}
          <DetailRow label="Position" value={formatCoordinates(pod) ?? 'Not recorded'} />
          <DetailRow label="Received" value={formatDateTime(pod.receivedAt, timeZone)} />
        </ListCard>
      </Section>
    </>
  );
}

export function PodScreen({ navigation, route }) {
  const query = usePod(route.params.podId);
  const sharePod = useSharePod();
  const runWithErrorDialog = useRunWithErrorDialog();
  const pod = query.data;
  const sharePdf = () => runWithErrorDialog('Could not make the PDF', () => sharePod(pod));

  return (
    <Screen
      header={
        <Header
          title="Proof of delivery"
          subtitle={pod?.stop.siteName}
          onBack={navigation.goBack}
          trailing={pod ? <SharePdfButton onPress={sharePdf} /> : null}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => <PodDetails pod={pod} />}
      </QueryState>
    </Screen>
  );
}
