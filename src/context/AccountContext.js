import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useContext, useEffect, useState } from 'react';
import { QUERY_CACHE_KEY } from '../sync/runtime';
import { SECOND_MS } from '../utils/time';
import { useRuntime } from './AuthContext';

const AccountContext = createContext(null);
const UserContext = createContext(null);

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // The default mode pauses while offline; failing instead lets a screen say that it is offline.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: 15 * SECOND_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

function createPersistOptions({ account, runtime }) {
  const { localStore } = account;
  const isSignedIn = () => runtime.getState().account === account;
  return {
    persister: createAsyncStoragePersister({
      key: QUERY_CACHE_KEY,
      storage: {
        getItem: localStore.read,
        // Writes are throttled, so one can arrive after sign-out has removed the cache.
        setItem: async (key, value) => isSignedIn() && localStore.write(key, value),
        removeItem: localStore.remove,
      },
      serialize: (cache) => cache,
      deserialize: (cache) => cache,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      // The default keeps only successful queries, which drops the data after an offline refetch.
      shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}

/** Provides one signed-in user's account and query cache. Mount it with key={user.id}. */
export function AccountProvider({ user, account, children }) {
  const runtime = useRuntime();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions({ account, runtime }));

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <AccountContext value={account}>
      <UserContext value={user}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          {children}
        </PersistQueryClientProvider>
      </UserContext>
    </AccountContext>
  );
}

/** Returns the signed-in user's HTTP client, outbox and local values. For hooks, not screens. */
export function useAccount() {
  return useContext(AccountContext);
}

/** @returns {import('../services/schema').components['schemas']['CurrentUser']} */
export function useUser() {
  return useContext(UserContext);
}
