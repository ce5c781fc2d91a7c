import { act, screen, waitFor } from '@testing-library/react-native';
import { buildShift, buildVehicleSummary, NOW } from '../../../../dev/testing/builders';
import { buildDiary, buildDiaryEntry } from '../../../../dev/testing/diaryBuilders';
import { drawSignature, fill, press } from '../../../../dev/testing/renderApp';
import { listSyncedPayloads, renderDriverApp } from '../../../../dev/testing/renderDriverApp';
import { HOUR_MS, MINUTE_MS, toIsoString } from '../../../utils/time';

const POSITION = { lat: -33.8, lng: 150.8 };
const WORK = buildDiaryEntry({ activity: 'work', start: NOW - 3 * HOUR_MS });
const DRIVE = buildDiaryEntry({ activity: 'drive', start: NOW - 2 * HOUR_MS });

async function openDiary({ entries = [WORK, DRIVE], ...options } = {}) {
  const app = await renderDriverApp({ diary: buildDiary({ entries }), ...options });
  await press(/^Diary/, 'tab');
  return app;
}

/** Offline, because the fake API's diary does not include what it has acknowledged. */
async function openDiaryOffline() {
  const app = await openDiary();
  await app.setConnected(false);
  return app;
}

function openDiaryOnShift() {
  const vehicle = buildVehicleSummary({ odometerKm: 1000 });
  const shift = buildShift({ vehicle, status: 'active', startedAt: WORK.start });
  return openDiary({ vehicle, shifts: [shift] });
}

function expectSynced(api, table, expected) {
  return waitFor(() => expect(listSyncedPayloads(api, table)).toMatchObject(expected));
}

test('records a change before the history has arrived', async () => {
  const { api } = await openDiary({ routes: { 'GET /diary': () => new Promise(() => {}) } });

  await press('Drive');

  expect(await screen.findByRole('button', { name: 'Drive', selected: true })).toBeVisible();
  await expectSynced(api, 'diary_entries', [{ activity: 'drive' }]);
});

test('keeps an offline change across a restart', async () => {
  const { restart } = await openDiaryOffline();
  await press('Rest');

  await restart();
  await press(/^Diary/, 'tab');

  expect(await screen.findByText(/^Rest · since 6:00 am/)).toBeVisible();
});

test('stores the entry first and its position when GPS answers', async () => {
  const { api, device } = await openDiary();
  let resolvePosition;
  device.location.getCurrentPosition.mockReturnValue(
    new Promise((resolve) => (resolvePosition = resolve)),
  );
  await press('Rest');
  await expectSynced(api, 'diary_entries', [{ activity: 'rest' }]);

  await act(async () => resolvePosition(POSITION));

  await expectSynced(api, 'diary_annotations', [POSITION]);
});

test('adds the odometer reading given after a drive', async () => {
  const { api } = await openDiaryOnShift();
  await press('Rest');

  await fill('Odometer', '1120');
  await press('Save reading');

  const [entry] = listSyncedPayloads(api, 'diary_entries');
  await expectSynced(api, 'diary_annotations', [{ entryId: entry.id, startOdo: 1120 }]);
});

test('keeps the change when the odometer is skipped', async () => {
  const { api } = await openDiaryOnShift();
  await press('Rest');

  await press('Skip');

  await expectSynced(api, 'diary_entries', [{ activity: 'rest', startOdo: null }]);
});

test('keeps a rest that is just short of counting when the driver says so', async () => {
  const rest = buildDiaryEntry({ activity: 'rest', start: NOW - 12 * MINUTE_MS });
  const { account } = await openDiary({ entries: [WORK, rest] });
  await press('Drive');
  await screen.findByText('Rest 3 min more?');

  await press('Keep resting');

  expect(account.outbox.getState().items).toEqual([]);
});

test('ends a rest that counts without asking', async () => {
  const rest = buildDiaryEntry({ activity: 'rest', start: NOW - 16 * MINUTE_MS });
  const { api } = await openDiary({ entries: [WORK, rest] });

  await press('Drive');

  await expectSynced(api, 'diary_entries', [{ activity: 'drive' }]);
});

test('shows a note on its entry', async () => {
  await openDiaryOffline();
  await press(/Work · 3:00 am/);
  await press(/Add a note/);

  await fill('Note', 'Dock 4 was blocked');
  await press('Save note');

  expect(await screen.findByText('“Dock 4 was blocked”')).toBeVisible();
});

test('does not save a correction without a reason', async () => {
  await openDiary();
  await press(/Work · 3:00 am/);
  await press(/Correct this entry/);

  await press('Save correction');

  expect(await screen.findByText('Give a reason')).toBeVisible();
});

test('fills a gap with a missed entry that has its times', async () => {
  const { api } = await openDiary();
  await press(/Unknown · 12:00 am – 3:00 am/);

  await press('Phone was flat');
  await press('Add entry');

  await expectSynced(api, 'diary_corrections', [
    { entries: [{ start: toIsoString(NOW - 6 * HOUR_MS), end: WORK.start }] },
  ]);
});

test('marks a rest as not stationary with a correction', async () => {
  const rest = buildDiaryEntry({ activity: 'rest', start: NOW - HOUR_MS });
  const { api } = await openDiary({ entries: [WORK, rest] });
  await press(/Rest · since/);

  await press('In the seat or a moving vehicle', 'switch');

  await expectSynced(api, 'diary_corrections', [
    { entries: [{ correctsId: rest.id, isStationary: false }] },
  ]);
});

test('removes a mistaken entry and resumes the one before it', async () => {
  await openDiaryOffline();
  await press(/Drive · since/);
  await press(/Remove this entry/);

  await press('Tapped by mistake');
  await press('Remove entry');

  expect(await screen.findByRole('button', { name: 'Work', selected: true })).toBeVisible();
});

test('confirms the day with a signature', async () => {
  const { api } = await openDiary();
  await press('Confirm this day');

  await drawSignature();
  await press('Sign and confirm');

  await expectSynced(api, 'diary_confirmations', [{ date: '2027-03-01' }]);
});

test('names the entry that a refused correction overlaps', async () => {
  const { account } = await openDiaryOffline();
  const { id, activity, start } = buildDiaryEntry({ start: NOW - 4 * HOUR_MS });
  const entries = [{ id, activity, start, end: DRIVE.start }];
  await act(async () => {
    await account.outbox.add({
      table: 'diary_corrections',
      payload: { id, entries, reason: 'Phone was flat', recordedAt: toIsoString(NOW) },
      summary: { title: 'Diary correction', icon: 'pencil-outline' },
    });
    await account.outbox.recordOutcomes([{ id, status: 'failed', errorCode: 'diary_overlap' }]);
  });

  await press('Review');

  expect(
    await screen.findByText(/overlaps your Work entry \(Today 3:00 am – 4:00 am\)/),
  ).toBeVisible();
});
