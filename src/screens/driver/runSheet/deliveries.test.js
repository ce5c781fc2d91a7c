import { screen, waitFor } from '@testing-library/react-native';
import { buildShift, buildVehicleSummary } from '../../../../dev/testing/builders';
import { buildDiary, buildDiaryEntry } from '../../../../dev/testing/diaryBuilders';
import { answerSync } from '../../../../dev/testing/fakeApi';
import { drawSignature, fill, press } from '../../../../dev/testing/renderApp';
import {
  choose,
  listSyncedPayloads,
  renderDriverApp,
} from '../../../../dev/testing/renderDriverApp';
import {
  buildDeliveredStop,
  buildRunSheet,
  buildStop,
} from '../../../../dev/testing/runSheetBuilders';
import { createId } from '../../../utils/ids';

const vehicle = buildVehicleSummary();
const shift = buildShift({ vehicle, status: 'active', startedAt: '2027-03-01T05:30:00+11:00' });
const firstStop = buildStop();
const secondStop = buildStop({ siteName: 'Highlands Rural' });

const buildShiftRunSheet = (stops) => buildRunSheet({ id: shift.id, stops });

async function renderOnShift(stops = [firstStop, secondStop]) {
  const runSheets = [buildShiftRunSheet(stops)];
  const app = await renderDriverApp({ vehicle, shifts: [shift], runSheets });
  await screen.findByRole('button', { name: 'Open stop' });
  return app;
}

function replaceStops({ api, emitChange }, stops) {
  api.on('GET /runsheets', { items: [buildShiftRunSheet(stops)] });
  return emitChange(['runsheets']);
}

async function openPodForm() {
  await press('Open stop');
  await press('Capture POD');
}

async function signPod() {
  await fill('Receiver’s name', 'Priya Shah');
  await drawSignature();
}

function expectSynced(api, table, expectedPayloads) {
  return waitFor(() => expect(listSyncedPayloads(api, table)).toMatchObject(expectedPayloads));
}

describe('run-sheet', () => {
  test('says when there is none today', async () => {
    await renderDriverApp();

    await press('Run-sheet', 'tab');

    expect(await screen.findByText('No run-sheet today')).toBeOnTheScreen();
  });

  test('offers no arrival at a stop on a coming day', async () => {
    const runSheet = buildRunSheet({ date: '2027-03-02', shiftStatus: 'planned' });
    await renderDriverApp({ runSheets: [runSheet] });
    await press('Run-sheet', 'tab');
    await press(/Tomorrow/);

    await press(/Hume Produce Markets/);

    expect(await screen.findByText('Stop 1 of 1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Arrived' })).toBeNull();
  });

  test('shows the first open stop on Home', async () => {
    await renderOnShift([buildDeliveredStop(), secondStop]);

    expect(screen.getByText('Stop 2 of 2')).toBeOnTheScreen();
  });

  test('names a stop that the office removed', async () => {
    const app = await renderOnShift();

    await replaceStops(app, [firstStop]);

    expect(await screen.findByText('The office removed Highlands Rural.')).toBeOnTheScreen();
  });

  test('sends an arrival', async () => {
    const { api } = await renderOnShift();
    await press('Run-sheet', 'tab');

    await press('Arrived');

    await expectSynced(api, 'stop_arrivals', [{ stopId: firstStop.id }]);
  });
});

describe('proof of delivery', () => {
  test('sends the name, signature and position', async () => {
    const { api, device } = await renderOnShift();
    device.location.getRecentPosition.mockResolvedValue({ lat: -34.77, lng: 149.7 });
    await openPodForm();
    await signPod();

    await press('Complete delivery');

    await expectSynced(api, 'pods', [
      { receiverName: 'Priya Shah', signature: { strokes: expect.any(Array) }, lat: -34.77 },
    ]);
  });

  test('needs a signature', async () => {
    await renderOnShift();
    await openPodForm();
    await fill('Receiver’s name', 'Priya Shah');

    await press('Complete delivery');

    expect(await screen.findAllByText('Sign with your finger above the line')).not.toHaveLength(0);
  });

  test('needs a photo when the receiver is unavailable', async () => {
    await renderOnShift();
    await openPodForm();
    await choose('Can someone sign?', 'Receiver unavailable');
    await press('Nobody on site');

    await press('Complete delivery');

    expect(await screen.findAllByText('Add a photo of where you left it')).not.toHaveLength(0);
  });

  test('omits an earlier signature when the receiver is unavailable', async () => {
    const { api } = await renderOnShift();
    await openPodForm();
    await signPod();
    await choose('Can someone sign?', 'Receiver unavailable');
    await press('Nobody on site');
    await press('Add photo');
    await screen.findByRole('button', { name: 'Remove photo 1' });

    await press('Complete delivery');

    await expectSynced(api, 'pods', [
      { unavailableReason: 'Nobody on site', receiverName: null, signature: null },
    ]);
  });

  test('names the revision that was signed when the stop changes afterwards', async () => {
    const app = await renderOnShift();
    await openPodForm();
    await signPod();
    await replaceStops(app, [{ ...firstStop, revision: 1, items: '9 pallets' }]);
    await screen.findByText(/The office changed this stop/);

    await press('Complete delivery');

    await expectSynced(app.api, 'pods', [{ stopRevision: 0 }]);
  });

  test('resumes a draft after its stop is removed and the app restarts', async () => {
    const app = await renderOnShift();
    await openPodForm();
    await signPod();
    await replaceStops(app, [secondStop]);
    await app.restart();

    await press('Resume');
    await press('Complete delivery');

    await expectSynced(app.api, 'pods', [{ stopId: firstStop.id, receiverName: 'Priya Shah' }]);
  });

  test('shows a refusal on the stop', async () => {
    const { api } = await renderOnShift();
    api.on(
      'POST /sync',
      answerSync(() => ({ status: 404, code: 'not_found' })),
    );
    await openPodForm();
    await signPod();

    await press('Complete delivery');

    expect(await screen.findByText(/Proof of delivery not accepted/)).toBeOnTheScreen();
  });
});

describe('failed stop', () => {
  async function failStop() {
    await press('Open stop');
    await press('Can’t deliver');
    await press('Site closed');
    await press('Mark as failed');
  }

  test('sends its reason', async () => {
    const { api } = await renderOnShift();

    await failStop();

    await expectSynced(api, 'stop_failures', [{ stopId: firstStop.id, reason: 'Site closed' }]);
  });

  test('can be delivered later', async () => {
    const { setConnected } = await renderOnShift();
    await setConnected(false);
    await failStop();

    await press('Deliver it now');
    await signPod();
    await press('Complete delivery');

    expect(await screen.findByText('Delivered')).toBeOnTheScreen();
  });
});

describe('load sheet', () => {
  test('is saved as planned with no edits', async () => {
    const { api } = await renderOnShift();
    await press('Open stop');
    await press('Fill in load sheet');

    await press('Save load sheet');

    await expectSynced(api, 'load_sheets', [
      { consignmentNo: 'CN-20418', items: '8 pallets', weightKg: 6400 },
    ]);
  });

  test('keeps its photo in an update without uploading it twice', async () => {
    const { account, setConnected } = await renderOnShift();
    await setConnected(false);
    await press('Open stop');
    await press('Fill in load sheet');
    await press('Add photo');
    await screen.findByRole('button', { name: 'Remove photo 1' });
    await press('Save load sheet');

    await press('Update load sheet');
    await press('Save load sheet');

    await screen.findByRole('button', { name: 'Update load sheet' });
    const [original, update] = account.outbox.getState().items;
    expect(update).toMatchObject({ payload: { photos: original.payload.photos }, photos: [] });
  });

  test('keeps a photo from another phone in an update', async () => {
    const reference = { id: createId(), sha256: 'a'.repeat(64), source: 'camera' };
    const photos = [{ ...reference, uri: `/uploads/${reference.id}`, isUploaded: false }];
    const load = { consignmentNo: null, items: '7 pallets', weightKg: null };
    const loadSheet = { ...load, id: createId(), capturedAt: shift.startedAt, photos };
    const { account, setConnected } = await renderOnShift([buildStop({ loadSheet })]);
    await setConnected(false);
    await press('Open stop');
    await press('Update load sheet');

    await press('Save load sheet');

    await screen.findByRole('button', { name: 'Update load sheet' });
    const [update] = account.outbox.getState().items;
    expect([update.payload.photos, update.photos]).toEqual([[reference], []]);
  });
});

test('offers to change the diary from Drive to Work on arrival', async () => {
  const diary = buildDiary({
    entries: [buildDiaryEntry({ activity: 'drive', start: shift.startedAt })],
  });
  const arrivedStop = buildStop({ status: 'arrived', arrivedAt: '2027-03-01T05:55:00+11:00' });
  const runSheets = [buildShiftRunSheet([arrivedStop])];
  const { api } = await renderDriverApp({ vehicle, shifts: [shift], runSheets, diary });
  await press('Open stop');

  await press('Start Work');

  await expectSynced(api, 'diary_entries', [{ activity: 'work' }]);
});

test('asks before ending a shift with open stops', async () => {
  await renderOnShift();
  await press('End shift');
  await press('End without a post-trip');
  await fill('End odometer', '99100');
  await fill('Why is there no post-trip?', 'Depot locked');

  await press('End shift');

  expect(await screen.findByText('2 stops are not finished')).toBeOnTheScreen();
});
