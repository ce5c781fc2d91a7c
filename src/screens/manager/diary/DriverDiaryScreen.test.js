import { screen } from '@testing-library/react-native';
import {
  buildPage,
  buildPerson,
  buildUser,
  NOW,
  TIME_ZONE,
} from '../../../../dev/testing/builders';
import {
  buildDiary,
  buildDiaryConfirmation,
  buildDiaryEntry,
} from '../../../../dev/testing/diaryBuilders';
import { buildToday } from '../../../../dev/testing/managerBuilders';
import { press, renderApp } from '../../../../dev/testing/renderApp';
import { HOUR_MS } from '../../../utils/time';

const DRIVER = buildPerson({ phone: '0491 570 156' });

async function openDiary(diaryFields) {
  const summary = {
    driver: DRIVER,
    timeZone: TIME_ZONE,
    lastSyncedAt: null,
    isOnShift: false,
    state: null,
  };
  const app = await renderApp({
    user: buildUser({ role: 'manager', name: 'Dan Murphy' }),
    routes: {
      'GET /today': buildToday(),
      'GET /fatigue/drivers': { items: [summary] },
      'GET /fatigue/drivers/{id}': { ...summary, limits: [] },
      'GET /fatigue/breaches': buildPage(),
      'GET /diary': buildDiary({ user: buildUser({ id: DRIVER.id }), ...diaryFields }),
    },
  });
  await press('More', 'tab');
  await press('Fatigue');
  await press(/Mia Nguyen/);
  return app;
}

function buildChangedDay(change) {
  const original = buildDiaryEntry({ start: NOW - 5 * HOUR_MS, end: NOW - 4 * HOUR_MS });
  return {
    entries: [
      original,
      buildDiaryEntry({
        start: original.start,
        correctsId: original.id,
        reason: 'Wrong button',
        recordedAt: NOW,
        ...change,
      }),
    ],
    confirmations: [buildDiaryConfirmation({ date: '2027-03-01', confirmedAt: NOW - HOUR_MS })],
  };
}

test('marks a correction made after the driver signed the day', async () => {
  await openDiary(buildChangedDay({ end: NOW - 3 * HOUR_MS }));

  expect(await screen.findByText('Made after confirmation')).toBeVisible();
  expect(screen.getByText('Changed since confirmed')).toBeVisible();
});

test('keeps a removed entry visible', async () => {
  await openDiary(buildChangedDay({ isRemoved: true }));

  expect(await screen.findByText('Work entry removed')).toBeVisible();
  expect(screen.getByText('Work 1:00 am – 2:00 am')).toBeVisible();
});

test('loads the month before on stepping back from its first day', async () => {
  const { api } = await openDiary();

  await press('Previous day');

  expect(await screen.findByText('Sun 28 Feb')).toBeVisible();
  expect(api.listRequests('GET /diary').at(-1).params).toMatchObject({ from: '2027-01-31' });
});

test('loads the chosen range for the PDF', async () => {
  const { api, device } = await openDiary();

  await press('Share PDF');
  await press('Share 28 days');

  expect(api.listRequests('GET /diary').at(-1).params).toMatchObject({ from: '2027-02-02' });
  expect(device.documents.sharePdf).toHaveBeenCalledTimes(1);
});

test('calls the driver', async () => {
  const { device } = await openDiary();

  await press('Call Mia Nguyen');

  expect(device.telephone.call).toHaveBeenCalledWith(DRIVER.phone);
});
