import { SECOND_MS } from '../utils/time';
import { isAffectedBy } from './invalidateResources';

// A large fleet sends events continuously, and its reads are the slowest. Pausing in proportion
// keeps a small fleet's screens immediate, and eases the load on a server that is already slow.
const PAUSE_PER_FETCH_DURATION = 20;
const MAX_PAUSE_MS = 15 * SECOND_MS;

const waitForDelay = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/**
 * Returns a function that refetches the queries that a server event's resources affect. Events that
 * arrive during a query's refetch cause one more, after a pause if its meta.isFleetWide is set.
 */
export function createEventRefetcher(queryClient) {
  const staleQueries = new Set();
  const refetchingQueries = new Set();

  async function refetchWhileStale(query) {
    refetchingQueries.add(query);
    while (staleQueries.delete(query)) {
      const startedAt = Date.now();
      await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
      const pauseMs = (Date.now() - startedAt) * PAUSE_PER_FETCH_DURATION;
      if (query.meta?.isFleetWide && pauseMs > 0)
        await waitForDelay(Math.min(pauseMs, MAX_PAUSE_MS));
    }
    refetchingQueries.delete(query);
  }

  return (resources) => {
    for (const query of queryClient.getQueryCache().getAll()) {
      if (!isAffectedBy(query, resources)) continue;
      staleQueries.add(query);
      if (!refetchingQueries.has(query)) refetchWhileStale(query);
    }
  };
}
