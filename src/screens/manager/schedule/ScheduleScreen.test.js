import { screen } from '@testing-library/react-native';
import { buildPerson, buildVehicleSummary } from '../../../../dev/testing/builders';
import { press } from '../../../../dev/testing/renderApp';
import { renderSchedule } from '../../../../dev/testing/renderSchedule';
import { buildProblem, buildScheduledShift } from '../../../../dev/testing/scheduleBuilders';
import { createId } from '../../../utils/ids';

const SWAP_ROUTE = 'POST /schedule/shifts/{id}/swap';

test('says what to do when there are no vehicles', async () => {
  await renderSchedule({ drivers: [buildPerson()] });

  expect(await screen.findByText('No vehicles yet – add one in Admin')).toBeOnTheScreen();
});

test('shows a fatigue warning above the shifts', async () => {
  const problem = buildProblem();

  await renderSchedule({ shifts: [buildScheduledShift({ problems: [problem] })] });

  expect(await screen.findByText(problem.message)).toBeOnTheScreen();
});

test('pages to the same weekday of the next week', async () => {
  const { api } = await renderSchedule();

  await press('Next week');

  expect(api.listRequests('GET /schedule').at(-1).params.from).toBe('2027-03-08');
});

test('lists a shift under its vehicle in the Vehicles view', async () => {
  await renderSchedule({ shifts: [buildScheduledShift()] });

  await press('Vehicles');

  expect(await screen.findByLabelText('XB18RD, 6 am – 3 pm, Mia Nguyen')).toBeOnTheScreen();
});

describe('a shift whose truck is out of service', () => {
  const truck = buildVehicleSummary({ status: 'out_of_service' });
  const freeTruck = buildVehicleSummary({ rego: 'XN55TA' });
  const problem = buildProblem({ code: 'vehicle_out_of_service', vehicleId: truck.id });
  const shift = buildScheduledShift({ vehicles: [truck], problems: [problem] });

  async function openSwapSheet() {
    const vehicles = [
      { vehicle: buildVehicleSummary({ rego: 'XA11PM', type: 'prime_mover' }), problem: null },
      { vehicle: freeTruck, problem: null },
      { vehicle: buildVehicleSummary({ rego: 'BOOKED' }), problem },
      { vehicle: buildVehicleSummary({ rego: 'TRAILER', type: 'trailer' }), problem: null },
    ];
    const app = await renderSchedule(
      { shifts: [shift] },
      { 'GET /schedule/availability': { drivers: [], vehicles }, [SWAP_ROUTE]: shift },
    );
    await press('Swap truck: Mia Nguyen');
    await screen.findByText('XN55TA');
    return app;
  }

  test('is offered only free trucks', async () => {
    await openSwapSheet();

    expect(screen.queryAllByText(/BOOKED|TRAILER/)).toEqual([]);
  });

  test('is offered trucks of the same type first', async () => {
    await openSwapSheet();

    const [firstRego] = screen.getAllByText(/XA11PM|XN55TA/);

    expect(firstRego).toHaveTextContent('XN55TA');
  });

  test('takes the chosen truck', async () => {
    const { api } = await openSwapSheet();

    await press(/XN55TA/);

    expect(api.listRequests(SWAP_ROUTE)).toMatchObject([
      { body: { fromVehicleId: truck.id, toVehicleId: freeTruck.id } },
    ]);
  });
});

describe('Copy last week', () => {
  const preview = {
    copiedCount: 2,
    skipped: [
      {
        sourceShiftId: createId(),
        driver: buildPerson(),
        plannedStart: '2027-03-02T06:00:00+11:00',
        problem: buildProblem({ code: 'vehicle_archived', message: 'XB18RD is archived.' }),
      },
    ],
  };
  const routes = { 'GET /schedule/copy': preview, 'POST /schedule/copy': preview };

  test('first says what will be skipped and why', async () => {
    await renderSchedule({}, routes);

    await press('Copy last week');

    expect(await screen.findByText('XB18RD is archived.')).toBeOnTheScreen();
  });

  test('counts the shifts of drivers who are already rostered', async () => {
    const skipped = [{ ...preview.skipped[0], problem: buildProblem({ code: 'driver_overlap' }) }];
    await renderSchedule({}, { 'GET /schedule/copy': { ...preview, skipped } });

    await press('Copy last week');

    expect(await screen.findByText('1 shift whose driver is already rostered')).toBeOnTheScreen();
  });

  test('fills the week of the selected day', async () => {
    const { api } = await renderSchedule({}, routes);

    await press('Wednesday 3 March 2027');
    await press('Copy last week');
    await press('Copy 2 shifts');

    expect(api.listRequests('POST /schedule/copy')).toMatchObject([
      { body: { weekStart: '2027-03-01' } },
    ]);
  });
});
