import { useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../context/AccountContext';
import { invalidateResources } from './invalidateResources';

/**
 * Returns a function for a write that needs a signal. It calls a service function, then refreshes
 * the queries of the given resources, so the change shows even while the WebSocket is down.
 *
 * @param {(client: object, ...args: unknown[]) => Promise<unknown>} write
 * @param {string[]} resources Query key roots.
 */
export function useApiMutation(write, resources) {
  const { client } = useAccount();
  const queryClient = useQueryClient();

  return async (...args) => {
    const result = await write(client, ...args);
    await invalidateResources(queryClient, resources);
    return result;
  };
}
