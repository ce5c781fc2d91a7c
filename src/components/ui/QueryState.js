import { createContext, useContext } from 'react';
import { getErrorMessage } from '../../utils/errorMessages';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';
import { StaleBanner } from './StaleBanner';

// A screen whose sections each have a query still shows one banner.
const IsStaleShownContext = createContext(false);

export function QueryState({ query, skeleton = <ListSkeleton />, children }) {
  const isStaleShown = useContext(IsStaleShownContext);
  if (query.data === undefined) {
    if (!query.error) return skeleton;
    return <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  }
  return (
    <IsStaleShownContext value={isStaleShown || Boolean(query.error)}>
      {isStaleShown ? null : <StaleBanner query={query} />}
      {children(query.data)}
    </IsStaleShownContext>
  );
}
