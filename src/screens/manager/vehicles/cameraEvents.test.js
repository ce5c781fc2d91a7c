import { screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '../../../../dev/testing/builders';
import { buildCameraEvent } from '../../../../dev/testing/cameraBuilders';
import { press } from '../../../../dev/testing/renderApp';
import { renderVehicle } from '../../../../dev/testing/renderVehicleApp';

const TIMELINE_ROUTE = 'GET /vehicles/{id}/timeline';

async function openCameraEvent(event) {
  const entry = { type: 'camera', id: event.id, occurredAt: event.occurredAt, record: event };
  await renderVehicle({
    routes: { [TIMELINE_ROUTE]: buildPage([entry]), 'GET /camera-events/{id}': event },
  });
  await press(new RegExp(event.title));
}

test('filters a vehicle’s history to camera events', async () => {
  const { api } = await renderVehicle();

  await press('Cameras');

  await waitFor(() =>
    expect(String(api.listRequests(TIMELINE_ROUTE).at(-1).params.type)).toBe('camera'),
  );
});

test('opens an event from the history, with its speed and source', async () => {
  await openCameraEvent(buildCameraEvent());

  expect(await screen.findByText('71 km/h')).toBeVisible();
  expect(screen.getByText('Dash cameras')).toBeVisible();
});

test('says so when an event has no driver or position', async () => {
  await openCameraEvent(buildCameraEvent({ driver: null, lat: null, lng: null }));

  expect(await screen.findByText('Not recorded')).toBeVisible();
  expect(screen.getByText('No driver on shift')).toBeVisible();
});

test('lists related events, and counts those that are not shown', async () => {
  const relatedEvents = [buildCameraEvent({ title: 'Lane departure' })];

  await openCameraEvent(buildCameraEvent({ relatedEvents, relatedEventCount: 13 }));

  expect(await screen.findByText('Lane departure')).toBeVisible();
  expect(screen.getByText('12 more in the vehicle’s history.')).toBeVisible();
});
