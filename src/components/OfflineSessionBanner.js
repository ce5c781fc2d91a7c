import { useConnection } from '../hooks/useConnection';
import { Banner } from './ui';

/** Shows while the app runs on a stored sign-in that the server has not confirmed since launch. */
export function OfflineSessionBanner() {
  const { isOnline, hasReachedServer } = useConnection();
  if (isOnline || hasReachedServer) return null;
  return <Banner tone="neutral" icon="cloud-off-outline" message="Offline – last session used" />;
}
