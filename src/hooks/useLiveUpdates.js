import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../context/AccountContext';
import { useRuntime } from '../context/AuthContext';
import { useDevice } from '../context/DeviceContext';
import { subscribeToEvents } from '../services/events';
import { createEventRefetcher } from './createEventRefetcher';
import { useConnection } from './useConnection';
import { useIsForeground } from './useIsForeground';
import { useStore } from './useStore';

/** Refetches queries on server events, acknowledged writes, reconnection and foregrounding. */
export function useLiveUpdates() {
  const { network } = useDevice();
  const { reloadUser } = useRuntime();
  const { checkIn, credentials, outbox } = useAccount();
  const queryClient = useQueryClient();
  const { isLinkUp } = useConnection();
  const isForeground = useIsForeground();
  const lastSentSequence = useStore(outbox, (state) => state.lastSentSequence);

  useEffect(() => onlineManager.setOnline(isLinkUp), [isLinkUp]);
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  useEffect(() => {
    queryClient.invalidateQueries();
  }, [lastSentSequence, queryClient]);

  useEffect(() => {
    if (!isLinkUp || !isForeground) return undefined;
    const refetchResources = createEventRefetcher(queryClient);
    return subscribeToEvents({
      network,
      credentials,
      onReady() {
        queryClient.invalidateQueries();
        checkIn();
      },
      onChange(resources) {
        refetchResources(resources);
        if (resources.includes('users')) reloadUser();
      },
    });
  }, [checkIn, credentials, isForeground, isLinkUp, network, queryClient, reloadUser]);
}
