import { useNavigation } from '@react-navigation/native';
import { PhotoStrip } from '../../../components/photos';
import { SignatureImage } from '../../../components/signature';
import { Banner, Button, Card, DetailRow, ListRow, Stack } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { hasFailure, isDelivered } from '../../../domain/outboxItem';
import { useNow } from '../../../hooks/useClock';
import { useOutboxItem } from '../../../hooks/useOutbox';
import { formatCoordinates, formatRelativeTime, joinDetails } from '../../../utils/format';
import { useRecordPhotos } from './useRecordPhotos';

function getSyncNotice(item) {
  if (hasFailure(item)) return { tone: 'danger', message: 'A photo was not accepted.' };
  if (isDelivered(item)) {
    return { tone: 'success', icon: 'cloud-check-outline', message: 'The office has it.' };
  }
  return {
    tone: 'warning',
    icon: 'cloud-clock-outline',
    message:
      item.status === 'sent'
        ? 'The office has it. Its photos are still sending.'
        : 'Saved on this phone. It sends as soon as you have signal.',
  };
}

function LocalProof({ item }) {
  const { payload } = item;
  const photos = useRecordPhotos(payload.photos);
  return (
    <>
      {payload.signature ? (
        <SignatureImage signature={payload.signature} label="Receiver’s signature" />
      ) : null}
      <PhotoStrip photos={photos} title="Delivery" />
      <DetailRow label="Location" value={formatCoordinates(payload) ?? 'Not recorded'} />
      <Banner {...getSyncNotice(item)} />
    </>
  );
}

/** Shows a POD in full if this phone captured it, and otherwise links to the server's copy. */
export function PodCard({ pod }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const now = useNow();
  const item = useOutboxItem(pod.id);

  return (
    <Card>
      <Stack>
        <ListRow
          isPadded={false}
          icon="check-decagram-outline"
          tone="success"
          title={pod.receiverName ? `Signed by ${pod.receiverName}` : 'Receiver unavailable'}
          subtitle={joinDetails(
            formatRelativeTime(pod.capturedAt, now, timeZone),
            pod.unavailableReason,
          )}
        />
        {item ? (
          <LocalProof item={item} />
        ) : (
          <Button
            label="View proof of delivery"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('Pod', { podId: pod.id })}
          />
        )}
      </Stack>
    </Card>
  );
}
