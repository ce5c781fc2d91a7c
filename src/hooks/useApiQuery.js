import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../context/AccountContext';

/**
 * Reads server data that needs a signal.
 *
 * @param {unknown[]} queryKey Starts with the server event's resource name, which refreshes it.
 * @param {(client: object) => Promise<object>} fetchData
 */
export function useApiQuery(queryKey, fetchData, options) {
  const { client } = useAccount();
  return useQuery({ queryKey, queryFn: () => fetchData(client), ...options });
}
