import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Card,
  ListRow,
  Pill,
  Row,
  Stack,
  useConfirm,
  useIsNarrow,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { countPhotos, hasFailure } from '../../../domain/outboxItem';
import { useNow } from '../../../hooks/useClock';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useOutboxActions } from '../../../hooks/useOutbox';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatCount, formatRelativeTime } from '../../../utils/format';
import { isRefusedDiaryEntry, useDiaryRefusal } from './useDiaryRefusal';

function getBadge(item, isBlocked) {
  if (hasFailure(item)) return { label: 'Not accepted', tone: 'danger' };
  if (isBlocked) return { label: 'On hold', tone: 'warning' };
  if (item.status === 'sent') {
    return {
      label: formatCount(countPhotos(item, 'queued'), 'photo'),
      tone: 'neutral',
      icon: 'clock-outline',
    };
  }
  return { label: 'Waiting', tone: 'neutral', icon: 'clock-outline' };
}

/** message and action replace the server's reason and "Try again". */
function FailureActions({ item, message, action }) {
  const { retryItem, discardItem } = useOutboxActions();
  const confirm = useConfirm();
  const runWithErrorDialog = useRunWithErrorDialog();
  const failedPart = [item, ...item.photos].find((part) => part.status === 'failed');
  const unsentPhotoCount = item.photos.length - countPhotos(item, 'sent');

  async function handleRemove() {
    const photoWarning = ` Its ${formatCount(unsentPhotoCount, 'unsent photo')} will be lost.`;
    const isConfirmed = await confirm({
      icon: 'delete-outline',
      tone: 'danger',
      title: 'Remove from this phone?',
      message: `The office keeps a copy of this record.${unsentPhotoCount > 0 ? photoWarning : ''}`,
      confirmLabel: 'Remove',
    });
    if (isConfirmed) await runWithErrorDialog('Could not remove it', () => discardItem(item.id));
  }

  return (
    <>
      <Banner tone="danger" message={message ?? getErrorMessage({ code: failedPart.errorCode })} />
      <Row gap="sm">
        <Button
          label="Remove"
          variant="secondary"
          size="small"
          style={styles.action}
          onPress={handleRemove}
        />
        <Button
          label="Try again"
          size="small"
          style={styles.action}
          onPress={() => runWithErrorDialog('Could not try again', () => retryItem(item.id))}
          {...action}
        />
      </Row>
    </>
  );
}

function DiaryFailureActions({ item }) {
  return <FailureActions item={item} {...useDiaryRefusal(item)} />;
}

export function OutboxItemCard({ item, isBlocked }) {
  const Actions = isRefusedDiaryEntry(item) ? DiaryFailureActions : FailureActions;
  const { timeZone } = useUser();
  const isNarrow = useIsNarrow();
  const createdAt = formatRelativeTime(item.createdAt, useNow(), timeZone);
  return (
    <Card>
      <Stack>
        <ListRow
          isPadded={false}
          icon={isNarrow ? null : item.summary.icon}
          title={item.summary.title}
          subtitle={[item.summary.subtitle, createdAt].filter(Boolean).join('\n')}
          trailing={<Pill {...getBadge(item, isBlocked)} />}
        />
        {isBlocked ? (
          <Banner tone="warning" message="This waits for a record that was not accepted." />
        ) : null}
        {hasFailure(item) ? <Actions item={item} /> : null}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
