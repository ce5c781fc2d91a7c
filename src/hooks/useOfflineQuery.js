import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../context/AccountContext';
import { listItemsMissingFromRead } from '../domain/outboxItem';
import { useOutboxItems } from './useOutbox';

function mergeItems({ data, items, applyItems }) {
  return (
    data && applyItems(data.serverData, listItemsMissingFromRead(items, data.lastSentSequence))
  );
}

/**
 * Reads server data that must be there offline, with the outbox applied over it, so that a refetch
 * never undoes a write. The data survives a restart, so queryKey must be a constant.
 *
 * @param {object} options
 * @param {(client: object) => Promise<object>} options.fetchData
 * @param {(data: object, items: object[]) => object} options.applyItems A stable, pure function. It
 *   may be given an item that data already includes, and is given failed items too.
 */
export function useOfflineQuery({ queryKey, fetchData, applyItems }) {
  const { client, outbox } = useAccount();
  const items = useOutboxItems();
  const { data, dataUpdatedAt, error, isError, isPending, refetch } = useQuery({
    queryKey,
    async queryFn() {
      const { lastSentSequence } = outbox.getState();
      return { lastSentSequence, serverData: await fetchData(client) };
    },
    gcTime: Infinity,
    meta: { isPersisted: true },
  });

  const mergedData = useMemo(
    () => mergeItems({ data, items, applyItems }),
    [applyItems, data, items],
  );
  return { data: mergedData, dataUpdatedAt, error, isError, isPending, refetch };
}

/** Returns what useOfflineQuery would render now, for handlers that cannot wait for a render. */
export function readOfflineQuery({ queryClient, outbox, queryKey, applyItems }) {
  const data = queryClient.getQueryData(queryKey);
  return mergeItems({ data, items: outbox.getState().items, applyItems });
}
