import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useConnection } from './useConnection';

/** Refetches the mounted queries when the link drops. Each fails, so its screen says it is stale. */
export function useRefetchOnSignalLoss() {
  const queryClient = useQueryClient();
  const { isLinkUp } = useConnection();

  useEffect(() => {
    if (!isLinkUp) queryClient.refetchQueries({ type: 'active' });
  }, [isLinkUp, queryClient]);
}
