import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { SECOND_MS } from '../utils/time';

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

/** Provides one signed-in user's account and query cache. Mount it with key={user.id}. */
export function AccountProvider({ user, account, children }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <AccountContext value={account}>
      <UserContext value={user}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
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
