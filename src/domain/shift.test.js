import {
  buildInspectionSummary,
  buildOverview,
  buildShift,
  buildVehicleSummary,
  NOW,
  TIME_ZONE,
} from '../../dev/testing/builders';
import { buildDiaryEntry } from '../../dev/testing/diaryBuilders';
import { HOUR_MS, toIsoString } from '../utils/time';
import { getEffectiveEntries } from './diary';
import { checkPreTripGate, getAssignment, isDailyPreTripDue } from './shift';

const truck = buildVehicleSummary();
const trailer = buildVehicleSummary({ rego: 'YT41KP', type: 'trailer' });
const spareTruck = buildVehicleSummary({ rego: 'XN55TA' });
const truckPreTrip = buildInspectionSummary({ vehicle: truck });

function evaluateGate({ selection = null, now = NOW, ...overrides }) {
  const overview = buildOverview({
    vehicles: [truck, trailer, spareTruck],
    shifts: [buildShift({ vehicle: truck })],
    ...overrides,
  });
  const assignment = getAssignment({ overview, selection, now, timeZone: TIME_ZONE });
  return { assignment, gate: checkPreTripGate({ overview, assignment, now, timeZone: TIME_ZONE }) };
}

describe('the pre-trip gate', () => {
  test('opens for a pre-trip signed today', () => {
    expect(evaluateGate({ inspections: [truckPreTrip] }).gate.status).toBe('ready');
  });

  test('stays shut for a pre-trip signed before midnight in the base time zone', () => {
    const inspections = [{ ...truckPreTrip, signedAt: '2027-02-28T23:59:00+11:00' }];

    expect(evaluateGate({ inspections }).gate.status).toBe('pre_trip_missing');
  });

  test('stays shut for a post-trip', () => {
    expect(evaluateGate({ inspections: [{ ...truckPreTrip, kind: 'post' }] }).gate.status).toBe(
      'pre_trip_missing',
    );
  });

  test('names the trailer that has no pre-trip', () => {
    const shifts = [buildShift({ vehicle: truck, trailerIds: [trailer.id] })];

    expect(evaluateGate({ shifts, inspections: [truckPreTrip] }).gate.blockedVehicles).toEqual([
      trailer,
    ]);
  });

  test('stays shut for an out-of-service vehicle with a clear pre-trip', () => {
    const vehicles = [{ ...truck, status: 'out_of_service' }];

    expect(evaluateGate({ vehicles, inspections: [truckPreTrip] }).gate.status).toBe(
      'out_of_service',
    );
  });

  test('needs a new pre-trip after the repair of a major defect', () => {
    const inspections = [{ ...truckPreTrip, majorDefect: true }];

    expect(evaluateGate({ inspections }).gate.status).toBe('pre_trip_missing');
  });

  test('asks only for the joining vehicle during a swap', () => {
    const shift = buildShift({
      vehicle: truck,
      status: 'active',
      startedAt: '2027-03-01T05:55:00+11:00',
    });
    const selection = {
      shiftId: shift.id,
      selectedAt: NOW,
      vehicleIds: [truck.id, trailer.id],
      isSwap: true,
    };

    expect(evaluateGate({ shifts: [shift], selection }).gate.blockedVehicles).toEqual([trailer]);
  });
});

describe('the assignment', () => {
  const tomorrowShift = buildShift({
    vehicle: truck,
    plannedStart: '2027-03-02T00:30:00+11:00',
    plannedEnd: '2027-03-02T09:00:00+11:00',
  });

  test('leaves out a shift planned for tomorrow', () => {
    expect(evaluateGate({ shifts: [tomorrowShift] }).assignment.shift).toBeNull();
  });

  test('takes a shift that starts just after midnight from late evening', () => {
    const now = Date.parse('2027-03-01T23:45:00+11:00');

    expect(evaluateGate({ shifts: [tomorrowShift], now }).assignment.shift).toBe(tomorrowShift);
  });

  test('prefers a newly planned shift to an unrostered selection', () => {
    const selection = {
      shiftId: 'unrostered',
      selectedAt: NOW,
      vehicleIds: [spareTruck.id],
      isSwap: false,
    };

    expect(evaluateGate({ selection }).assignment.vehicles).toEqual([truck]);
  });
});

describe('the daily pre-trip of a long shift', () => {
  const getTime = (hoursAgo) => NOW - hoursAgo * HOUR_MS;

  /** Each change is [activity, hours before NOW]. The first one starts the shift. */
  function isDueAfter(changes, { signedHoursAgo = changes[0][1] } = {}) {
    const entries = changes.map(([activity, hoursAgo]) =>
      buildDiaryEntry({ activity, start: getTime(hoursAgo) }),
    );
    const signedAt = toIsoString(getTime(signedHoursAgo));
    return isDailyPreTripDue({
      overview: buildOverview({ inspections: [{ ...truckPreTrip, signedAt }] }),
      shift: buildShift({ vehicle: truck, status: 'active', startedAt: entries[0].start }),
      effectiveEntries: getEffectiveEntries(entries),
      now: NOW,
    });
  }

  test('is due once a rest reaches 7 hours', () => {
    expect(
      isDueAfter([
        ['drive', 11],
        ['rest', 7],
      ]),
    ).toBe(true);
  });

  test('stays due when the driver starts work without it', () => {
    expect(
      isDueAfter([
        ['drive', 20],
        ['rest', 9],
        ['drive', 1],
      ]),
    ).toBe(true);
  });

  test('is not due after a shorter rest, however long the shift', () => {
    expect(
      isDueAfter([
        ['drive', 16],
        ['rest', 10],
        ['drive', 3.5],
      ]),
    ).toBe(false);
  });

  test('is not due once it is signed', () => {
    const changes = [
      ['drive', 20],
      ['rest', 9],
      ['work', 1],
    ];

    expect(isDueAfter(changes, { signedHoursAgo: 0.5 })).toBe(false);
  });

  test('is not due for a rest between the pre-trip and the start of the shift', () => {
    expect(isDueAfter([['drive', 1]], { signedHoursAgo: 9 })).toBe(false);
  });
});
