import { NOW } from '../../dev/testing/builders';
import { buildLivePosition, buildLiveVehicle } from '../../dev/testing/mapBuilders';
import { MINUTE_MS } from '../utils/time';
import { deriveLiveState, searchLiveVehicles } from './liveVehicle';

const buildFatigue = (minutesUntilRest) => ({
  activity: 'drive',
  restDueAt: NOW + minutesUntilRest * MINUTE_MS,
  severity: null,
});

test.each([
  [10 * MINUTE_MS, false],
  [10 * MINUTE_MS + 1, true],
])('a ping that is %i ms old has isStale %s', (ageMs, expected) => {
  const item = buildLiveVehicle({ position: buildLivePosition({ ageMs }) });

  expect(deriveLiveState(item, NOW).isStale).toBe(expected);
});

test.each([
  ['drive', { fatigue: buildFatigue(31) }],
  ['fatigue_warn', { fatigue: buildFatigue(30) }],
  ['fatigue_critical', { fatigue: buildFatigue(0) }],
  ['out_of_service', { status: 'out_of_service', fatigue: buildFatigue(0) }],
  ['stale', { position: buildLivePosition({ ageMs: 11 * MINUTE_MS }) }],
  ['no_position', { position: null }],
  ['parked', { driver: null, fatigue: null }],
])('derives the status %s', (expected, overrides) => {
  expect(deriveLiveState(buildLiveVehicle(overrides), NOW).status).toBe(expected);
});

test.each(['xb 18', 'yt41', 'walker'])('finds a vehicle by "%s"', (search) => {
  const match = buildLiveVehicle({ trailerRegos: ['YT41KP'] });
  const other = buildLiveVehicle({ rego: 'XQ72LM', driver: null });

  expect(searchLiveVehicles([match, other], search)).toEqual([match]);
});
