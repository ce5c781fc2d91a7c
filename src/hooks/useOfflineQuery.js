import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../context/AccountContext';
import { fetchOfflineResource, mergeOutboxItems } from '../sync/offlineResource';
import { useOutboxItems } from './useOutbox';
import { useStore } from './useStore';

/**
 * Reads an OfflineResource: its stored copy with the outbox applied over it, so that it survives a
 * restart and a refetch never undoes a write. React Query decides when to fetch it again.
 */
export function useOfflineQuery(resource) {
  const account = useAccount();
  const items = useOutboxItems();
  const copy = useStore(account.offlineCopies, (copies) => copies[resource.name]);
  const { error, refetch } = useQuery({
    queryKey: [resource.name],
    queryFn: ({ signal }) => fetchOfflineResource(account, resource, signal),
  });

  const data = useMemo(() => mergeOutboxItems({ resource, copy, items }), [resource, copy, items]);
  return { data, dataUpdatedAt: copy?.fetchedAt, error, isPending: !data && !error, refetch };
}
