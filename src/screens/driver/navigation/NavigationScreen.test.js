import { act, screen } from '@testing-library/react-native';
import { leaveAndReturn, setAppState } from '../../../../dev/testing/appState';
import { buildOverview, buildShift, buildVehicleSummary } from '../../../../dev/testing/builders';
import { buildDiaryOfChanges, getTimeFromNow } from '../../../../dev/testing/fatigueBuilders';
import {
  buildDrive,
  buildPosition,
  buildTruckRoute,
  ROUTE_CORNERS,
} from '../../../../dev/testing/navigationBuilders';
import { press } from '../../../../dev/testing/renderApp';
import { listSyncedPayloads, renderDriverApp } from '../../../../dev/testing/renderDriverApp';
import { buildRunSheet, buildStop } from '../../../../dev/testing/runSheetBuilders';
import { MAX_SAVED_ROUTE_LENGTH, RETRY_INTERVAL_MS } from '../../../hooks/useTruckRoute';
import { AppError } from '../../../utils/errors';
import { createId } from '../../../utils/ids';
import { describeRouteError } from './routeLabels';

const START = buildPosition([0, 0]);
const FIRST_TURN = 'Turn left onto Finlay Road';
const NO_SAVED_ROUTE = /no saved route/;

/** Renders Home for a driver whose current stop has a route. */
async function renderTrip({ stop = buildStop(), minutesDriven = 60, routeOverrides } = {}) {
  const vehicle = buildVehicleSummary();
  const shift = buildShift({ vehicle, status: 'active', startedAt: getTimeFromNow(-60) });
  const buildRunSheets = (stops) => ({
    items: [buildRunSheet({ id: shift.id, vehicles: [vehicle], stops })],
  });
  const app = await renderDriverApp({
    vehicle,
    shifts: [shift],
    diary: buildDiaryOfChanges([['drive', -minutesDriven]]),
    routes: {
      'GET /runsheets': buildRunSheets([stop]),
      'GET /route': buildTruckRoute({ vehicleIds: [vehicle.id], ...routeOverrides }),
    },
  });

  async function emitPositions(positions) {
    for (const position of positions) {
      const [listener] = app.device.positionWatcher.subscribe.mock.lastCall;
      await act(async () => listener({ ...position }));
      await act(() => jest.advanceTimersByTimeAsync(0));
    }
  }

  async function startNavigation() {
    await press('Navigate');
    await screen.findByText(/Check that precise location/);
    await emitPositions([START]);
  }

  async function replaceStops(stops) {
    app.api.on('GET /runsheets', buildRunSheets(stops));
    await app.emitChange(['runsheets']);
  }

  async function restartOffline() {
    await app.setConnected(false);
    await app.restart();
    await press('Navigate');
    await act(() => jest.advanceTimersByTimeAsync(0));
    await emitPositions([START]);
  }

  return {
    ...app,
    shift,
    stop,
    drive: emitPositions,
    replaceStops,
    restartOffline,
    startNavigation,
  };
}

async function renderNavigation(options) {
  const trip = await renderTrip(options);
  await trip.startNavigation();
  return trip;
}

const listSpokenTexts = (device) => device.speech.speak.mock.calls.map(([text]) => text);

describe('guidance', () => {
  test('requests a route from the position to the stop, for the shift', async () => {
    const { api, shift } = await renderNavigation();

    expect(api.listRequests('GET /route').map((request) => request.params)).toEqual([
      { from: '-33.800000,150.850000', to: '-34.770500,149.702700', shiftId: shift.id },
    ]);
  });

  test('shows the next manoeuvre, the dimensions and the arrival time', async () => {
    await renderNavigation();

    for (const text of ['400 m', FIRST_TURN, '4.3 m high · 19 m · 42.5 t', '6:03 am']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a replayed drive speaks each step once', async () => {
    const { device, drive } = await renderNavigation();
    const positions = buildDrive(ROUTE_CORNERS, 35);
    const positionsWithJitter = positions.flatMap((each, index) => [
      each,
      positions[index - 1] ?? START,
    ]);

    await drive(positionsWithJitter);

    expect(listSpokenTexts(device)).toEqual([
      'Drive north on Hume Street.',
      expect.stringMatching(/^In \d+ metres, Turn left onto Finlay Road/),
      expect.stringMatching(/^In \d+ metres, Turn right onto Market Lane/),
      expect.stringMatching(/^In \d+ metres, Your destination is on the left/),
      'You have arrived.',
    ]);
  });

  test('stays muted after a restart', async () => {
    const { device, restartOffline } = await renderNavigation();
    await press('Mute');
    device.speech.speak.mockClear();

    await restartOffline();

    expect(screen.getByRole('button', { name: 'Unmute' })).toBeOnTheScreen();
    expect(device.speech.speak).not.toHaveBeenCalled();
  });

  test('recalculates without a touch when off route', async () => {
    const { api, drive } = await renderNavigation();

    await drive(
      buildDrive(
        [
          [0, 0],
          [300, 0],
        ],
        100,
      ),
    );

    expect(api.listRequests('GET /route')).toHaveLength(2);
  });

  test('warns when rest falls due before arrival', async () => {
    await renderNavigation({ minutesDriven: 313 });

    expect(screen.getByText(/^Rest by 6:02\sam, before you arrive$/)).toBeOnTheScreen();
  });

  test('keeps the screen awake until End', async () => {
    const { device } = await renderNavigation();
    expect(device.wakeLock.acquire).toHaveBeenCalledTimes(1);
    expect(device.wakeLock.release).not.toHaveBeenCalled();

    await press('End');

    expect(device.wakeLock.release).toHaveBeenCalledTimes(1);
  });

  test('says when positions stop arriving', async () => {
    await renderNavigation();

    await act(() => jest.advanceTimersByTimeAsync(20_000));

    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  });

  test('records the arrival', async () => {
    const { api, drive, stop } = await renderNavigation();
    await drive(buildDrive(ROUTE_CORNERS, 250));

    await press('Arrived');

    expect(listSyncedPayloads(api, 'stop_arrivals')).toMatchObject([{ stopId: stop.id }]);
  });
});

describe('the last route', () => {
  test('shows offline after a restart, and says so', async () => {
    const { restartOffline } = await renderNavigation();

    await restartOffline();

    expect(screen.getByText(FIRST_TURN)).toBeOnTheScreen();
    expect(screen.getByText(/^Offline. Last route, from 6:00/)).toBeOnTheScreen();
  });

  test('is replaced once the signal returns', async () => {
    const { api, restartOffline, setConnected } = await renderNavigation();
    await restartOffline();

    await setConnected(true);
    await act(() => jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS));

    expect(api.listRequests('GET /route')).toHaveLength(2);
    expect(screen.queryByText(/Last route/)).toBeNull();
  });

  test('is not shown for another stop', async () => {
    const { replaceStops, restartOffline } = await renderNavigation();
    await press('End');
    await replaceStops([buildStop()]);

    await restartOffline();

    expect(screen.getByText(NO_SAVED_ROUTE)).toBeOnTheScreen();
  });

  test('is not shown for another combination', async () => {
    const { api, emitChange, restartOffline, shift } = await renderNavigation();
    await press('End');
    const vehicle = buildVehicleSummary({ id: createId() });
    const shifts = [{ ...shift, vehicleId: vehicle.id }];
    api.on('GET /driver/overview', buildOverview({ vehicles: [vehicle], shifts }));
    await emitChange(['driverOverview']);

    await restartOffline();

    expect(screen.getByText(NO_SAVED_ROUTE)).toBeOnTheScreen();
  });

  test('is discarded when the truck no longer fits', async () => {
    const { api, restartOffline } = await renderNavigation();
    api.refuse('GET /route', 422, 'route_not_found');
    await press('Recalculate');

    await restartOffline();

    expect(screen.getByText(NO_SAVED_ROUTE)).toBeOnTheScreen();
  });

  test('is not stored when too long', async () => {
    const polyline = buildTruckRoute({}).polyline + '??'.repeat(MAX_SAVED_ROUTE_LENGTH / 2);
    const { restartOffline } = await renderNavigation({ routeOverrides: { polyline } });

    await restartOffline();

    expect(screen.getByText(NO_SAVED_ROUTE)).toBeOnTheScreen();
  });
});

describe('without a route', () => {
  test.each([
    [503, 'routing_not_configured', 'Navigation is not set up'],
    [422, 'route_not_found', 'No route for this truck'],
  ])('explains %i %s', async (status, code, title) => {
    const { api, startNavigation } = await renderTrip();
    api.refuse('GET /route', status, code);

    await startNavigation();

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('refuses a route that the server computed for other vehicles', async () => {
    await renderNavigation({ routeOverrides: { vehicleIds: [createId()] } });

    expect(screen.getByText(/does not have your vehicle change/)).toBeOnTheScreen();
  });

  test('names the vehicle that lacks dimensions', () => {
    const error = new AppError('route_dimensions_missing', 'YT41KP has no heightM');

    const { message } = describeRouteError(error, [{ rego: 'T41KP' }, { rego: 'YT41KP' }]);

    expect(message).toMatch(/mass of YT41KP\.$/);
  });

  test('explains a stop that has lost its coordinates', async () => {
    const { replaceStops, stop } = await renderNavigation();

    await replaceStops([{ ...stop, lat: null, lng: null }]);

    expect(await screen.findByText('This stop is not on the map')).toBeOnTheScreen();
  });
});

test('asks for precise location when location is approximate', async () => {
  const { device } = await renderTrip();
  device.permissions.getStatus.mockResolvedValue('approximate');

  await press('Navigate');

  expect(await screen.findByText('Precise location is off')).toBeOnTheScreen();
});

describe('in the background', () => {
  afterEach(() => setAppState('active'));

  test('notifies the driver that directions are paused', async () => {
    const { device } = await renderNavigation();

    await setAppState('background');

    expect(device.notifications.showNavigationNotice).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Directions are paused' }),
    );
  });

  test('dismisses the notice on return', async () => {
    const { device } = await renderNavigation();

    await leaveAndReturn();

    expect(device.notifications.dismissNavigationNotice).toHaveBeenCalledTimes(1);
  });

  test('shows no notice after arrival', async () => {
    const { device, drive } = await renderNavigation();
    await drive(buildDrive(ROUTE_CORNERS, 35));

    await setAppState('background');

    expect(device.notifications.showNavigationNotice).not.toHaveBeenCalled();
  });
});
