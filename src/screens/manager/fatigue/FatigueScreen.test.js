import { screen } from '@testing-library/react-native';
import { buildPage, buildUser } from '../../../../dev/testing/builders';
import {
  buildBreach,
  buildDriverFatigueSummary,
  buildFatigueState,
  getTimeFromNow,
} from '../../../../dev/testing/fatigueBuilders';
import { press, renderApp } from '../../../../dev/testing/renderApp';

async function openFatigueScreen({ state = null, breaches = [] }) {
  await renderApp({
    user: buildUser({ role: 'manager' }),
    routes: {
      'GET /fatigue/drivers': { items: [buildDriverFatigueSummary({ state })] },
      'GET /fatigue/breaches': { ...buildPage(), items: breaches },
    },
  });
  await press('More', 'tab');
  await press('Fatigue');
}

test.each([
  [{ restDueAt: getTimeFromNow(22) }, 'Rest due in 22 min'],
  [{ restDueAt: getTimeFromNow(-5) }, 'Rest overdue by 5 min'],
  [
    { activity: 'rest', restDueAt: null, workAllowedAt: getTimeFromNow(90) },
    'Must rest until 7:30 am',
  ],
])('describes the state %j', async (overrides, expected) => {
  await openFatigueScreen({ state: buildFatigueState(overrides) });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('shows when the phone last synced', async () => {
  await openFatigueScreen({});

  expect(await screen.findByText('Synced 12 min ago')).toBeOnTheScreen();
});

test('marks a breach that the diary no longer shows', async () => {
  await openFatigueScreen({ breaches: [buildBreach({ removedAt: getTimeFromNow(-1) })] });

  await press('Possible breaches');

  expect(await screen.findByText('Removed')).toBeOnTheScreen();
});
