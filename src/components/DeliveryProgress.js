import { useNavigation } from '@react-navigation/native';
import { useUser } from '../context/AccountContext';
import { countPhotos } from '../domain/outboxItem';
import { useConnection } from '../hooks/useConnection';
import { getErrorMessage } from '../utils/errorMessages';
import { formatCount, formatTime } from '../utils/format';
import { Banner, ListCard, ListRow } from './ui';

const STATUS_STYLES = {
  queued: { icon: 'clock-outline', tone: 'neutral' },
  sent: { icon: 'check', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

const DRIVER_WORDING = {
  queued: 'Waiting to send',
  sent: 'The office has it',
  failed: 'Not accepted',
  offline:
    'No signal. The office has not been told yet. This sends as soon as you are back in range.',
};

const OFFICE_WORDING = {
  ...DRIVER_WORDING,
  sent: 'Sent',
  offline: 'No signal. No one has been told yet. This sends as soon as you are back in range.',
};

function getPhotoProgress(item) {
  if (countPhotos(item, 'failed') > 0) return { status: 'failed', label: 'Not accepted' };
  if (countPhotos(item, 'queued') === 0) return { status: 'sent', label: 'Sent' };
  return { status: 'queued', label: item.status === 'sent' ? 'Sending' : 'Sends after the record' };
}

/** Shows how far an outbox item has got, on the screen that follows signing. */
export function DeliveryProgress({ item }) {
  const navigation = useNavigation();
  const { role, timeZone } = useUser();
  const { isOnline } = useConnection();
  const wording = role === 'driver' ? DRIVER_WORDING : OFFICE_WORDING;
  const photoProgress = getPhotoProgress(item);

  return (
    <>
      {item.status === 'queued' && !isOnline ? (
        <Banner tone="warning" icon="cloud-off-outline" message={wording.offline} />
      ) : null}
      {item.status === 'failed' ? (
        <Banner
          tone="danger"
          message={getErrorMessage({ code: item.errorCode })}
          action={{ label: 'Review', onPress: () => navigation.navigate('Outbox') }}
        />
      ) : null}
      <ListCard>
        <ListRow
          {...STATUS_STYLES.sent}
          title="Saved on this phone"
          subtitle={formatTime(item.createdAt, timeZone)}
        />
        <ListRow
          {...STATUS_STYLES[item.status]}
          title={item.summary.title}
          subtitle={wording[item.status]}
        />
        {item.photos.length > 0 ? (
          <ListRow
            {...STATUS_STYLES[photoProgress.status]}
            title={formatCount(item.photos.length, 'photo')}
            subtitle={photoProgress.label}
          />
        ) : null}
      </ListCard>
    </>
  );
}
