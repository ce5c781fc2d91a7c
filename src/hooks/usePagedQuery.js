import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../context/AccountContext';

/**
 * Reads a keyset-paginated list, in the shape that ListScreen takes.
 *
 * @param {object} options
 * @param {string} options.resource The server event's resource name, which refreshes the list.
 * @param {(client: object, params: object) => Promise<object>} options.listPage A service function.
 */
export function usePagedQuery({
  resource,
  listName = 'list',
  listPage,
  params = {},
  refetchInterval,
}) {
  const { client } = useAccount();
  const query = useInfiniteQuery({
    queryKey: [resource, listName, params],
    queryFn: ({ pageParam }) => listPage(client, { ...params, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval,
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { query, items };
}
