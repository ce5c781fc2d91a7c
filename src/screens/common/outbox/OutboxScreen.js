import { Banner, Button, EmptyState, Header, ListScreen } from '../../../components/ui';
import { findBlockedIds, hasFailure } from '../../../domain/outboxItem';
import { useConnection } from '../../../hooks/useConnection';
import { useOutboxActions, useSyncStatus } from '../../../hooks/useOutbox';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatCount } from '../../../utils/format';
import { OutboxItemCard } from './OutboxItemCard';

function SendingStatus({ errorCode }) {
  const { isOnline } = useConnection();
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message="No signal. These are safe on this phone and send when you are back in range."
      />
    );
  }
  return errorCode ? (
    <Banner tone="warning" message={getErrorMessage({ code: errorCode })} />
  ) : null;
}

export function OutboxScreen({ navigation }) {
  const { unsentItems, failedCount, isSending, errorCode } = useSyncStatus();
  const { sendNow } = useOutboxActions();
  const blockedIds = findBlockedIds(unsentItems);
  const hasWaitingItems = unsentItems.length > failedCount + blockedIds.size;
  const items = [
    ...unsentItems.filter(hasFailure),
    ...unsentItems.filter((item) => !hasFailure(item)),
  ];

  return (
    <ListScreen
      header={
        <Header
          title="Unsent records"
          subtitle={
            items.length > 0 ? `${formatCount(items.length, 'record')} on this phone` : null
          }
          onBack={navigation.goBack}
        />
      }
      footer={
        hasWaitingItems ? (
          <Button
            label="Send now"
            icon="cloud-upload-outline"
            isLoading={isSending}
            onPress={sendNow}
          />
        ) : null
      }
      query={{ data: items, refetch: sendNow }}
      items={items}
      isGrouped={false}
      listHeader={hasWaitingItems ? <SendingStatus errorCode={errorCode} /> : null}
      renderItem={({ item }) => <OutboxItemCard item={item} isBlocked={blockedIds.has(item.id)} />}
      empty={
        <EmptyState
          illustration="cloudCheck"
          title="All sent"
          message="The office has every record and photo from this phone."
        />
      }
    />
  );
}
