import { screen, waitFor } from '@testing-library/react-native';
import { buildPage, buildUser } from '../../../dev/testing/builders';
import { buildDriverSummary, buildVehicle } from '../../../dev/testing/fleetBuilders';
import { fill, press, renderApp } from '../../../dev/testing/renderApp';

async function openPicker(filterName, routes) {
  const app = await renderApp({
    user: buildUser({ role: 'manager', name: 'Dan Murphy' }),
    routes: { 'GET /inspections': buildPage(), ...routes },
  });
  await press(/More/, 'tab');
  await press(/Inspections/);
  await press(filterName);
  return app;
}

test('finds a vehicle that is not on the first page by searching the server', async () => {
  const listVehicles = ({ params }) =>
    buildPage(params.search === 'xq' ? [buildVehicle({ rego: 'XQ72LM' })] : []);
  await openPicker(/^Vehicle/, { 'GET /vehicles': listVehicles });

  await fill('Search rego, make or model', 'xq');

  expect(await screen.findByText('XQ72LM')).toBeVisible();
});

test('loads the next page of vehicles on request', async () => {
  const listVehicles = ({ params }) =>
    params.cursor
      ? buildPage([buildVehicle({ rego: 'XQ72LM' })])
      : { items: [buildVehicle()], nextCursor: 'next' };
  await openPicker(/^Vehicle/, { 'GET /vehicles': listVehicles });

  await press('Show more');

  expect(await screen.findByText('XQ72LM')).toBeVisible();
});

test('hands the chosen driver to its owner', async () => {
  const driver = buildDriverSummary();
  const { api } = await openPicker(/^Driver/, { 'GET /drivers': buildPage([driver]) });

  await press(/Mia Nguyen/);

  await waitFor(() =>
    expect(api.listRequests('GET /inspections').at(-1).params.driverId).toBe(driver.id),
  );
});
