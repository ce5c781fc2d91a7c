import { act, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Pressable } from 'react-native';
import { buildUser, NOW } from '../../../../dev/testing/builders';
import { buildLivePosition, buildLiveVehicle } from '../../../../dev/testing/mapBuilders';
import { fill, press, renderApp } from '../../../../dev/testing/renderApp';
import { MINUTE_MS, toIsoString } from '../../../utils/time';

const LIVE_ROUTE = 'GET /vehicles/live';
const RESTING_VEHICLE = buildLiveVehicle({
  rego: 'XQ72LM',
  position: buildLivePosition({ lat: -34.75, lng: 149.72 }),
  fatigue: { activity: 'rest', restDueAt: null, severity: null },
});

async function renderLiveMap(items) {
  const app = await renderApp({
    user: buildUser({ role: 'manager' }),
    routes: { [LIVE_ROUTE]: { items } },
  });
  const showRegion = jest.fn();
  app.device.FleetMap = function TestFleetMap({ ref, markers, onMarkerPress }) {
    useImperativeHandle(ref, () => ({ showRegion }));
    return markers.map((marker) => (
      <Pressable
        key={marker.id}
        role="button"
        aria-label={marker.label}
        onPress={() => onMarkerPress(marker)}
      >
        {marker.view}
      </Pressable>
    ));
  };
  await press(/Live Map/, 'tab');
  return { ...app, showRegion };
}

const findMarker = (name) => screen.findByRole('button', { name });
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

test('shows the driver, speed, ping age and time until rest of a marker', async () => {
  const restDueAt = toIsoString(NOW + 22 * MINUTE_MS);
  await renderLiveMap([
    buildLiveVehicle({
      position: buildLivePosition({ ageMs: 3 * MINUTE_MS }),
      fatigue: { activity: 'drive', restDueAt, severity: 'warn' },
    }),
  ]);

  await press('XB18RD, Rest soon');

  for (const text of ['Tom Walker', '96 km/h', '3 min ago', '22 min']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('calls the driver from the sheet', async () => {
  const { device } = await renderLiveMap([buildLiveVehicle()]);
  await press('XB18RD, Driving');

  await press('Call');

  expect(device.telephone.call).toHaveBeenCalledWith('0491 570 156');
});

test('marks a vehicle stale by the timer while offline', async () => {
  const position = buildLivePosition({ ageMs: 10 * MINUTE_MS - 15_000 });
  const { setConnected } = await renderLiveMap([buildLiveVehicle({ position })]);
  await findMarker('XB18RD, Driving');
  await setConnected(false);

  await advanceTime(30_000);

  expect(await findMarker('XB18RD, Stale · 10 min')).toHaveTextContent(/Stale/);
});

test.each(['positions', 'vehicles', 'fatigue'])(
  'updates markers on a %s event without moving the camera',
  async (resource) => {
    const { api, emitChange, showRegion } = await renderLiveMap([buildLiveVehicle()]);
    await findMarker('XB18RD, Driving');
    api.on(LIVE_ROUTE, { items: [buildLiveVehicle({ status: 'out_of_service' })] });

    await emitChange([resource]);

    expect(await findMarker('XB18RD, Out of service')).toBeVisible();
    expect(showRegion).not.toHaveBeenCalled();
  },
);

test('does not fetch while another tab is focused', async () => {
  const { api, emitChange } = await renderLiveMap([buildLiveVehicle()]);
  await findMarker('XB18RD, Driving');
  await press(/More/, 'tab');

  await emitChange(['positions', 'vehicles']);
  await advanceTime(2 * MINUTE_MS);

  expect(api.listRequests(LIVE_ROUTE)).toHaveLength(1);
});

test('shows only the markers of the selected chip', async () => {
  await renderLiveMap([buildLiveVehicle(), RESTING_VEHICLE]);

  await press('Resting 1');

  expect(screen.getByText('XQ72LM')).toBeVisible();
  expect(screen.queryByText('XB18RD')).toBeNull();
});

test('pans to a vehicle chosen from the search results', async () => {
  const { showRegion } = await renderLiveMap([buildLiveVehicle(), RESTING_VEHICLE]);
  await fill('Find a truck or driver', 'xq7');

  await press(/XQ72LM/);

  expect(showRegion).toHaveBeenCalledWith(expect.objectContaining({ lng: 149.72 }));
});

test('zooms into a cluster', async () => {
  const neighbour = buildLiveVehicle({ position: buildLivePosition({ lng: 150.87 }) });
  const { showRegion } = await renderLiveMap([buildLiveVehicle(), neighbour, RESTING_VEHICLE]);

  await press('2 trucks');

  await waitFor(() => expect(showRegion.mock.lastCall[0].lngDelta).toBeLessThan(0.05));
});

test('lists the vehicles that share one spot', async () => {
  await renderLiveMap([buildLiveVehicle(), buildLiveVehicle({ rego: 'XD03WE' })]);

  await press('2 trucks');

  expect(await screen.findByText('2 trucks here')).toBeVisible();
  expect(screen.getByText('XD03WE')).toBeVisible();
});

test('lists a vehicle that has no position', async () => {
  await renderLiveMap([buildLiveVehicle({ position: null })]);

  await press('See list');

  expect(await screen.findByText('Not tracked yet')).toBeVisible();
});

test('says where to add the first vehicle', async () => {
  await renderLiveMap([]);

  expect(await screen.findByText('No vehicles yet – add one in Admin')).toBeVisible();
});
