import { useEffect, useState } from 'react';
import { getErrorMessage, isNetworkError } from '../../utils/errorMessages';
import { formatAge } from '../../utils/format';
import { MINUTE_MS } from '../../utils/time';
import { Banner } from './Banner';

function StaleMessage({ query }) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  const isOffline = isNetworkError(query.error);
  const cause = isOffline ? 'No signal.' : getErrorMessage(query.error);
  return (
    <Banner
      tone="warning"
      icon={isOffline ? 'cloud-off-outline' : undefined}
      message={`${cause} Showing what was loaded ${formatAge(now - query.dataUpdatedAt)}`}
    />
  );
}

/** Renders nothing unless query has data and its last fetch failed. */
export function StaleBanner({ query }) {
  return query.error && query.data !== undefined ? <StaleMessage query={query} /> : null;
}
