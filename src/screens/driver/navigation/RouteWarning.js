import { Banner } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useClock';
import { getErrorMessage, isNetworkError } from '../../../utils/errorMessages';
import { formatDueTime } from '../../../utils/fatigueLabels';

/** Says why the route or the position may be out of date. */
export function RouteWarning({ truckRoute: { route, error, isOffline }, hasGps }) {
  const { timeZone } = useUser();
  const now = useNow();
  const lastRoute = `Last route, from ${formatDueTime(route.fetchedAt, now, timeZone)}`;
  const hasNoSignal = isOffline || isNetworkError(error);

  return (
    <>
      {hasNoSignal ? (
        <Banner tone="neutral" icon="cloud-off-outline" message={`Offline. ${lastRoute}`} />
      ) : null}
      {error && !hasNoSignal ? (
        <Banner tone="warning" message={`${getErrorMessage(error)} ${lastRoute}.`} />
      ) : null}
      {hasGps ? null : <Banner tone="warning" icon="crosshairs-off" message="Waiting for GPS" />}
    </>
  );
}
