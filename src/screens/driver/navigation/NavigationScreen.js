import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDevice } from '../../../context/DeviceContext';
import { useDriverRunSheets, useDriverStop } from '../../../hooks/useDriverRunSheets';
import { useLivePosition } from '../../../hooks/useLivePosition';
import { APPROXIMATE_LOCATION_NOTICE, usePermissionStatus } from '../../../hooks/usePermissions';
import { useTrip, useTruckRoute } from '../../../hooks/useTruckRoute';
import { Guidance } from './Guidance';
import { NavigationNotice } from './NavigationNotice';
import { describeRouteError } from './routeLabels';

const LOCATION_PURPOSE =
  'Haulbook uses it to find a truck route from where you are, and to call each turn.';
const PERMISSION_NOTICES = {
  askable: { title: 'Navigation needs your location', message: LOCATION_PURPOSE },
  blocked: { title: 'Location is turned off', message: LOCATION_PURPOSE },
  approximate: APPROXIMATE_LOCATION_NOTICE,
};

function useWakeLock() {
  const { wakeLock } = useDevice();
  useFocusEffect(
    useCallback(() => {
      wakeLock.acquire();
      return () => {
        wakeLock.release();
      };
    }, [wakeLock]),
  );
}

function PermissionNotice({ stop, status }) {
  const { permissions } = useDevice();
  const queryClient = useQueryClient();

  // This notice is the explainer, so the phone's own prompt follows it directly.
  async function requestPermission() {
    queryClient.setQueryData(['permissions', 'location'], await permissions.request('location'));
  }

  return (
    <NavigationNotice
      stop={stop}
      {...PERMISSION_NOTICES[status]}
      action={
        status === 'askable'
          ? { label: 'Continue', onPress: requestPermission }
          : { label: 'Open settings', onPress: permissions.openSettings }
      }
    />
  );
}

function TripNavigation({ trip, vehicles }) {
  const { stop } = trip;
  const { position, isGpsLost } = useLivePosition();
  const truckRoute = useTruckRoute(trip, position);
  const { route, error, recalculate } = truckRoute;
  useWakeLock();

  if (route) {
    return (
      <Guidance
        key={route.fetchedAt}
        stop={stop}
        truckRoute={truckRoute}
        position={position}
        hasGps={Boolean(position) && !isGpsLost}
      />
    );
  }
  if (error) {
    const action = { label: 'Try again', icon: 'refresh', onPress: recalculate };
    return (
      <NavigationNotice
        stop={stop}
        action={action}
        canCallOffice
        {...describeRouteError(error, vehicles)}
      />
    );
  }
  if (!position) {
    return (
      <NavigationNotice
        stop={stop}
        title="Waiting for GPS"
        message="Check that precise location is on, and move clear of sheds and awnings."
        isBusy
      />
    );
  }
  return (
    <NavigationNotice
      stop={stop}
      title="Finding a truck route"
      message="Keep Haulbook open. Directions pause while the phone is locked."
      isBusy
    />
  );
}

function StopNavigation({ stop, runSheet }) {
  const trip = useTrip({ stop, runSheet });
  const permissionStatus = usePermissionStatus('location');

  if (stop.lat === null) {
    return (
      <NavigationNotice
        stop={stop}
        title="This stop is not on the map"
        message="Ask the office to add its position. Until then, go by the address."
        canCallOffice
      />
    );
  }
  if (!permissionStatus) return <NavigationNotice stop={stop} title="Waiting for GPS" isBusy />;
  if (permissionStatus !== 'granted') {
    return <PermissionNotice stop={stop} status={permissionStatus} />;
  }
  return <TripNavigation key={trip.key} trip={trip} vehicles={runSheet.vehicles} />;
}

export function NavigationScreen({ route }) {
  const { data: runSheets } = useDriverRunSheets();
  const driverStop = useDriverStop(route.params.stopId);

  if (driverStop) return <StopNavigation {...driverStop} />;
  if (!runSheets) return <NavigationNotice title="Loading your run-sheet" isBusy />;
  return (
    <NavigationNotice
      title="This stop is off your run-sheet"
      message="The office has removed it. Pull over, then check your run-sheet."
    />
  );
}
