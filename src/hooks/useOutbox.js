import { useMemo } from 'react';
import { useAccount } from '../context/AccountContext';
import { hasFailure, isDelivered } from '../domain/outboxItem';
import { useStore } from './useStore';

/** @returns {import('../domain/outboxItem').OutboxItem[]} */
export function useOutboxItems() {
  return useStore(useAccount().outbox, (state) => state.items);
}

export function useOutboxItem(itemId) {
  return useStore(useAccount().outbox, (state) => state.items.find((item) => item.id === itemId));
}

export function useSyncStatus() {
  const items = useOutboxItems();
  const { isRunning, errorCode } = useStore(useAccount().syncLoop);
  const unsentItems = useMemo(() => items.filter((item) => !isDelivered(item)), [items]);
  const failedCount = unsentItems.filter(hasFailure).length;
  return { unsentItems, failedCount, isSending: isRunning, errorCode };
}

export function useOutboxActions() {
  const { outbox, syncLoop } = useAccount();
  return {
    sendNow: syncLoop.runNow,

    async retryItem(itemId) {
      await outbox.retry(itemId);
      await syncLoop.runNow();
    },

    async discardItem(itemId) {
      await outbox.discard(itemId);
      syncLoop.runNow();
    },
  };
}
