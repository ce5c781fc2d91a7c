import { act, screen } from '@testing-library/react-native';
import { LOST_RESPONSE } from '../../../dev/testing/fakeApi';
import { buildLiveVehicle } from '../../../dev/testing/mapBuilders';
import { press } from '../../../dev/testing/renderApp';
import { renderManagerToday } from '../../../dev/testing/renderManagerToday';
import { MINUTE_MS } from '../../utils/time';

const SCREENS = [
  ['Today', 'GET /today', 'All clear'],
  ['Alerts', 'GET /alerts', 'No alerts'],
  ['Live Map', 'GET /vehicles/live', 'All 1'],
];

describe.each(SCREENS)('%s', (tabName, route, loadedText) => {
  let app;

  beforeEach(async () => {
    app = await renderManagerToday({ 'GET /vehicles/live': { items: [buildLiveVehicle()] } });
    await press(tabName, 'tab');
    await screen.findByText(loadedText);
  });

  test('says so as soon as the phone loses signal', async () => {
    await app.setConnected(false);

    expect(await screen.findByText(/^No signal/)).toBeOnTheScreen();
  });

  test('says so within a minute when the server stops answering', async () => {
    app.api.on(route, () => {
      throw LOST_RESPONSE;
    });

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(await screen.findByText(/^No signal/)).toBeOnTheScreen();
  });
});
