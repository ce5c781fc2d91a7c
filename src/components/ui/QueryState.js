import { getErrorMessage } from '../../utils/errorMessages';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';
import { StaleBanner } from './StaleBanner';

export function QueryState({ query, skeleton = <ListSkeleton />, children }) {
  if (query.data === undefined) {
    if (!query.error) return skeleton;
    return <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  }
  return (
    <>
      <StaleBanner query={query} />
      {children(query.data)}
    </>
  );
}
