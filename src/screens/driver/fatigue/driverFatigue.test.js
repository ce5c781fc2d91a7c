import { act, screen, waitFor } from '@testing-library/react-native';
import { leaveAndReturn } from '../../../../dev/testing/appState';
import { NOW } from '../../../../dev/testing/builders';
import { buildDiaryOfChanges, renderDriverOnShift } from '../../../../dev/testing/fatigueBuilders';
import { buildRefusal } from '../../../../dev/testing/fakeApi';
import { press } from '../../../../dev/testing/renderApp';
import { renderDriverApp } from '../../../../dev/testing/renderDriverApp';
import { evaluateFatigue } from '../../../domain/fatigue';
import { createId } from '../../../utils/ids';
import { MINUTE_MS, SECOND_MS, toIsoString } from '../../../utils/time';
import { Shortcuts } from '../home/Shortcuts';

jest.mock('../home/Shortcuts', () => ({ Shortcuts: jest.fn(() => null) }));
jest.mock('../../../domain/fatigue', () => ({
  evaluateFatigue: jest.fn(jest.requireActual('../../../domain/fatigue').evaluateFatigue),
}));

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const findCountdown = (name) => screen.findByRole('timer', { name });
const getSchedule = (device) => device.notifications.replaceSchedule.mock.lastCall[0];

async function changeActivityOffline({ account, setConnected }, activity) {
  await setConnected(false);
  const payload = { id: createId(), activity, start: toIsoString(Date.now()) };
  await act(() => account.submit({ table: 'diary_entries', payload, summary: activity }));
}

describe('countdown', () => {
  test('shows when rest is due, how long it must be and which limit binds', async () => {
    await renderDriverOnShift([['drive', -225]]);

    expect(await findCountdown('1 h 30 min until rest')).toBeOnTheScreen();
    expect(screen.getByText('Rest by 7:30 am')).toBeOnTheScreen();
    expect(screen.getByText('15 min break needed')).toBeOnTheScreen();
    expect(screen.getByText('5½-hour limit')).toBeOnTheScreen();
  });

  test('is unknown until the diary has arrived', async () => {
    const refuseRequest = () => Promise.reject(buildRefusal(503, 'service_unavailable'));
    await renderDriverOnShift([], { routes: { 'GET /diary': refuseRequest } });

    expect(await findCountdown('Unknown time until rest')).toBeOnTheScreen();
  });

  test('says when a rest starts to count', async () => {
    await renderDriverOnShift([
      ['drive', -190],
      ['rest', -10],
    ]);

    expect(await screen.findByText('Counts from 6:05 am')).toBeOnTheScreen();
  });

  test('gives the earliest start during a required rest', async () => {
    await renderDriverOnShift([
      ['drive', -320],
      ['rest', -5],
    ]);

    expect(await screen.findByText('Rest until 6:10 am')).toBeOnTheScreen();
  });

  test('follows a change made between two ticks', async () => {
    const app = await renderDriverOnShift([['rest', -600]]);
    await screen.findByText('You can work now');
    await advanceTime(20 * SECOND_MS);

    await changeActivityOffline(app, 'drive');

    expect(screen.getByText('Rest by 11:15 am')).toBeOnTheScreen();
  });

  test('ticks without re-rendering the rest of Home', async () => {
    await renderDriverOnShift([['drive', -225]]);
    await findCountdown('1 h 30 min until rest');
    await advanceTime(SECOND_MS);
    Shortcuts.mockClear();

    await advanceTime(MINUTE_MS);

    expect(await findCountdown('1 h 29 min until rest')).toBeOnTheScreen();
    expect(Shortcuts).not.toHaveBeenCalled();
  });

  test('evaluates the diary once a minute for all components', async () => {
    await renderDriverOnShift([['drive', -225]]);
    await findCountdown('1 h 30 min until rest');
    await advanceTime(SECOND_MS);
    evaluateFatigue.mockClear();

    await advanceTime(MINUTE_MS);

    expect(evaluateFatigue).toHaveBeenCalledTimes(1);
  });
});

describe('notices', () => {
  test('warns before a shift that the driver cannot start yet', async () => {
    const diary = buildDiaryOfChanges([
      ['drive', -320],
      ['rest', -5],
    ]);
    await renderDriverApp({ diary });

    expect(await screen.findByText(/^Do not start work before 6:10 am/)).toBeOnTheScreen();
  });

  test('prompts after 14 hours on shift with no diary change', async () => {
    await renderDriverOnShift([['rest', -840]]);

    expect(await screen.findByText(/^No diary change for 14 h/)).toBeOnTheScreen();
  });

  test('says that work before the first entry is not counted', async () => {
    await renderDriverOnShift([['drive', -10]]);

    expect(await screen.findByText(/^Work from before this diary began/)).toBeOnTheScreen();
  });

  test('explains notifications before the phone asks', async () => {
    const { device, restart } = await renderDriverApp();
    device.permissions.getStatus.mockResolvedValue('askable');
    await restart();

    await press('Turn on');
    expect(device.permissions.request).not.toHaveBeenCalled();
    await press('Continue');

    await waitFor(() => expect(device.permissions.request).toHaveBeenCalledWith('notifications'));
  });

  async function openExactAlarmSetting() {
    const app = await renderDriverApp();
    const { getStatus, request } = app.device.permissions;
    getStatus.mockImplementation(async (name) => (name === 'exactAlarms' ? 'blocked' : 'granted'));
    await app.restart();
    await press('Allow');
    await press('Open settings');
    await waitFor(() => expect(request).toHaveBeenCalledWith('exactAlarms'));
    return app;
  }

  test('keeps the exact alarm notice when the setting stays off', async () => {
    await openExactAlarmSetting();

    await leaveAndReturn();

    expect(screen.getByText(/^Rest alerts can be late/)).toBeOnTheScreen();
  });

  test('removes the exact alarm notice when the setting is turned on', async () => {
    const { device } = await openExactAlarmSetting();
    device.permissions.getStatus.mockResolvedValue('granted');

    await leaveAndReturn();

    await waitFor(() => expect(screen.queryByText(/^Rest alerts can be late/)).toBeNull());
  });
});

describe('in-app alert', () => {
  test('appears on another screen at 4 h 45 min', async () => {
    await renderDriverOnShift([['drive', -284]]);
    await press('More', 'tab');
    expect(screen.queryByText(/^Rest due in/)).toBeNull();

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Rest due in 30 min')).toBeOnTheScreen();
  });

  test('becomes critical at 5 h 15 min', async () => {
    await renderDriverOnShift([['drive', -314]]);
    await screen.findByText('Rest due in 1 min');

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Stop and rest now')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  async function renderDriving() {
    const app = await renderDriverOnShift([['drive', -225]]);
    await findCountdown('1 h 30 min until rest');
    return app;
  }

  test('are scheduled for the warning and the limit', async () => {
    const { device } = await renderDriving();

    expect(getSchedule(device).slice(0, 2)).toMatchObject([
      { title: 'Rest due in 30 min', fireAt: NOW + 60 * MINUTE_MS },
      { title: 'Stop and rest now', fireAt: NOW + 90 * MINUTE_MS },
    ]);
  });

  test('are scheduled by the phone’s clock when it is behind the server', async () => {
    const { device, restart } = await renderDriving();
    const offsetKey = 'app/clock-offset-ms';
    await device.storage.setItem(offsetKey, JSON.stringify(10 * MINUTE_MS));

    await restart();

    await findCountdown('1 h 20 min until rest');
    expect(getSchedule(device)[0].fireAt).toBe(NOW + 50 * MINUTE_MS);
  });

  test('leave out a warning that has passed', async () => {
    const { device } = await renderDriverOnShift([['drive', -300]]);
    await findCountdown('15 min until rest');

    expect(getSchedule(device).map(({ id }) => id)).not.toContain('fatigue-warn');
  });

  test('are cancelled by a rest', async () => {
    const app = await renderDriving();

    await changeActivityOffline(app, 'rest');

    expect(getSchedule(app.device)).toEqual([]);
  });

  test('are cancelled when the sign-in is revoked', async () => {
    const { api, device, emitChange } = await renderDriving();
    api.refuse('GET /diary', 401, 'token_expired');
    api.refuse('POST /auth/refresh', 401, 'session_expired');

    await emitChange(['diary']);

    await screen.findByRole('button', { name: 'Sign in' });
    expect(getSchedule(device)).toEqual([]);
  });

  test('outlive the unmounting of the app', async () => {
    const { device } = await renderDriving();

    screen.unmount();

    expect(getSchedule(device)).toHaveLength(3);
  });
});
