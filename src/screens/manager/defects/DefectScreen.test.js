import { screen } from '@testing-library/react-native';
import {
  buildKnownDefect,
  buildPerson,
  buildVehicleSummary,
} from '../../../../dev/testing/builders';
import { buildDefect, buildDefectEvent } from '../../../../dev/testing/managerBuilders';
import { drawSignature, fill, press } from '../../../../dev/testing/renderApp';
import { renderAlertSubject } from '../../../../dev/testing/renderManagerToday';

const REPAIR_ROUTE = 'POST /defects/{id}/repair';
const PROPOSAL = {
  sourceName: 'Fleetbase',
  repairer: 'Eastern Creek Diesel',
  work: 'Replaced the air line',
  cost: '385.00',
  proposedAt: '2027-03-01T05:50:00+11:00',
};
const MINOR = { severity: 'minor', outOfServiceSince: null };

function renderDefect(defect = buildDefect()) {
  return renderAlertSubject('defect', defect.id, {
    'GET /defects/{id}': defect,
    [REPAIR_ROUTE]: defect,
    'POST /defects/{id}/no-repair-needed': defect,
    'POST /defects/{id}/deferral': defect,
  });
}

async function fillRepair() {
  await press('Record repair');
  await fill('Repaired by', 'Workshop');
  await fill('Work done', 'New hose');
  await fill('Cost (optional)', '1,240.5');
  await drawSignature();
}

function addReport(defect) {
  const events = [...defect.events, buildDefectEvent({ note: 'Now the pedal sinks' })];
  return { ...defect, events, reportCount: 2 };
}

test('records a signed repair', async () => {
  const { api } = await renderDefect();
  await fillRepair();

  await press('Sign off repair');

  expect(api.listRequests(REPAIR_ROUTE)).toMatchObject([
    { body: { repairer: 'Workshop', work: 'New hose', cost: '1240.50', seenReportCount: 1 } },
  ]);
});

test('shows the repair that a maintenance system proposes', async () => {
  await renderDefect(buildDefect({ repairProposal: PROPOSAL }));

  expect(await screen.findByText('Fleetbase says it is fixed')).toBeOnTheScreen();
});

test('signs a proposed repair without retyping it', async () => {
  const { api } = await renderDefect(buildDefect({ repairProposal: PROPOSAL }));
  await press('Record repair');
  await drawSignature();

  await press('Sign off repair');

  const { repairer, work, cost } = PROPOSAL;
  expect(api.listRequests(REPAIR_ROUTE)).toMatchObject([{ body: { repairer, work, cost } }]);
});

test('needs a signature on a repair', async () => {
  await renderDefect();
  await press('Record repair');

  await press('Sign off repair');

  expect(await screen.findAllByText('Sign with your finger above the line')).not.toHaveLength(0);
});

test('keeps the input when a repair is refused', async () => {
  const { api } = await renderDefect();
  api.refuse(REPAIR_ROUTE, 409, 'defect_already_resolved');
  await fillRepair();

  await press('Sign off repair');

  expect(await screen.findByText(/already signed this defect off/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Work done')).toHaveDisplayValue('New hose');
});

test('shows the new report when the server refuses a stale sign-off', async () => {
  const defect = buildDefect();
  const { api } = await renderDefect(defect);
  await fillRepair();
  api.on('GET /defects/{id}', addReport(defect)).refuse(REPAIR_ROUTE, 409, 'defect_changed');

  await press('Sign off repair');
  await press('Read the new report');

  expect(await screen.findByText('Now the pedal sinks')).toBeOnTheScreen();
});

test('signs against a new report only after it has been read', async () => {
  const defect = buildDefect();
  const { api, emitChange } = await renderDefect(defect);
  await fillRepair();
  api.on('GET /defects/{id}', addReport(defect));
  await emitChange(['defects']);

  await press('Read the new report');
  await press('I have read it');
  await press('Sign off repair');

  expect(api.listRequests(REPAIR_ROUTE)).toMatchObject([{ body: { seenReportCount: 2 } }]);
});

test('says when another major defect keeps the vehicle out of service', async () => {
  const other = buildKnownDefect({ vehicle: buildVehicleSummary(), severity: 'major' });
  await renderDefect(buildDefect({ otherMajorDefects: [other] }));

  await press('Record repair');

  expect(await screen.findByText(/stays out of service until its Lights defect/)).toBeOnTheScreen();
});

test('records that no repair is needed', async () => {
  const { api } = await renderDefect();
  await press(/No repair needed/);
  await fill('Why is no repair needed?', 'No leak found');
  await drawSignature();

  await press('Sign off');

  expect(api.listRequests('POST /defects/{id}/no-repair-needed')).toMatchObject([
    { body: { note: 'No leak found' } },
  ]);
});

test('defers a minor defect for a week by default', async () => {
  const { api } = await renderDefect(buildDefect(MINOR));
  await press(/Defer the repair/);
  await fill('Why can it wait?', 'Part on order');
  await drawSignature();

  await press('Sign and defer');

  expect(api.listRequests('POST /defects/{id}/deferral')).toMatchObject([
    { body: { deferredUntil: '2027-03-08' } },
  ]);
});

test('offers no deferral of a major defect', async () => {
  await renderDefect();

  await screen.findByText('No repair needed');

  expect(screen.queryByText('Defer the repair')).toBeNull();
});

test('voids the repair signature after a dispute', async () => {
  const manager = buildPerson({ name: 'Dan Murphy' });
  const events = [
    buildDefectEvent(),
    buildDefectEvent({ kind: 'repaired', actor: manager, severity: null }),
    buildDefectEvent({ kind: 'disputed' }),
  ];

  await renderDefect(buildDefect({ events, reportCount: 2 }));

  expect(await screen.findByText('Waiting for repair and signature')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Signature of Dan Murphy')).toBeNull();
});

test('says that a deferral has run out', async () => {
  const deferral = buildDefectEvent({ kind: 'deferred', deferredUntil: '2027-02-27' });

  await renderDefect(buildDefect({ ...MINOR, events: [buildDefectEvent(), deferral] }));

  expect(await screen.findByText('Overdue. It was deferred until 27 Feb 2027.')).toBeOnTheScreen();
});
