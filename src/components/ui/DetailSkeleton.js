import { ListSkeleton } from './ListSkeleton';
import { Skeleton } from './Skeleton';

const SUMMARY_HEIGHT = 136;

/** For a screen that leads with a summary card, with rows under it. */
export function DetailSkeleton() {
  return (
    <>
      <Skeleton height={SUMMARY_HEIGHT} />
      <ListSkeleton />
    </>
  );
}
