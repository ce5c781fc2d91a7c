import {
  buildInspectionSummary,
  buildOverview,
  buildShift,
  buildVehicleSummary,
  NOW,
  TIME_ZONE,
} from '../../dev/testing/builders';
import { checkPreTripGate, getAssignment, isDailyPreTripDue } from './shift';

const truck = buildVehicleSummary();
const trailer = buildVehicleSummary({ rego: 'YT41KP', type: 'trailer' });
const spareTruck = buildVehicleSummary({ rego: 'XN55TA' });
const truckPreTrip = buildInspectionSummary({ vehicle: truck });

function evaluate({ selection = null, now = NOW, ...overrides }) {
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
    expect(evaluate({ inspections: [truckPreTrip] }).gate.status).toBe('ready');
  });

  test('stays shut for a pre-trip signed before midnight in the base time zone', () => {
    const inspections = [{ ...truckPreTrip, signedAt: '2027-02-28T23:59:00+11:00' }];

    expect(evaluate({ inspections }).gate.status).toBe('pre_trip_missing');
  });

  test('stays shut for a post-trip', () => {
    expect(evaluate({ inspections: [{ ...truckPreTrip, kind: 'post' }] }).gate.status).toBe(
      'pre_trip_missing',
    );
  });

  test('names the trailer that has no pre-trip', () => {
    const shifts = [buildShift({ vehicle: truck, trailerIds: [trailer.id] })];

    expect(evaluate({ shifts, inspections: [truckPreTrip] }).gate.blockedVehicles).toEqual([
      trailer,
    ]);
  });

  test('stays shut for an out-of-service vehicle with a clear pre-trip', () => {
    const vehicles = [{ ...truck, status: 'out_of_service' }];

    expect(evaluate({ vehicles, inspections: [truckPreTrip] }).gate.status).toBe('out_of_service');
  });

  test('needs a new pre-trip after the repair of a major defect', () => {
    const inspections = [{ ...truckPreTrip, majorDefect: true }];

    expect(evaluate({ inspections }).gate.status).toBe('pre_trip_missing');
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

    expect(evaluate({ shifts: [shift], selection }).gate.blockedVehicles).toEqual([trailer]);
  });
});

describe('the assignment', () => {
  const tomorrowShift = buildShift({
    vehicle: truck,
    plannedStart: '2027-03-02T00:30:00+11:00',
    plannedEnd: '2027-03-02T09:00:00+11:00',
  });

  test('leaves out a shift planned for tomorrow', () => {
    expect(evaluate({ shifts: [tomorrowShift] }).assignment.shift).toBeNull();
  });

  test('takes a shift that starts just after midnight from late evening', () => {
    const now = Date.parse('2027-03-01T23:45:00+11:00');

    expect(evaluate({ shifts: [tomorrowShift], now }).assignment.shift).toBe(tomorrowShift);
  });

  test('prefers a newly planned shift to an unrostered selection', () => {
    const selection = {
      shiftId: 'unrostered',
      selectedAt: NOW,
      vehicleIds: [spareTruck.id],
      isSwap: false,
    };

    expect(evaluate({ selection }).assignment.vehicles).toEqual([truck]);
  });
});

describe('the daily pre-trip of a long shift', () => {
  function isDueAfter(signedAt) {
    const shift = buildShift({ vehicle: truck, status: 'active', startedAt: signedAt });
    const overview = buildOverview({ inspections: [{ ...truckPreTrip, signedAt }] });
    return isDailyPreTripDue({ overview, shift, now: NOW, timeZone: TIME_ZONE });
  }

  test('is due on the second morning', () => {
    expect(isDueAfter('2027-02-28T06:00:00+11:00')).toBe(true);
  });

  test('is not due during a night shift', () => {
    expect(isDueAfter('2027-02-28T21:00:00+11:00')).toBe(false);
  });
});
