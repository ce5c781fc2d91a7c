import { buildPerson, buildVehicleSummary, TIME_ZONE } from '../../dev/testing/builders';
import { buildNewShiftValues, buildShiftSchema, buildShiftValues } from './shiftForm';
import { validateDraft } from './validation';

const driver = buildPerson();
const vehicle = buildVehicleSummary();

function validateShift(overrides) {
  const values = buildNewShiftValues({ dayKey: '2027-03-01', driver, vehicle });
  return validateDraft(buildShiftSchema(TIME_ZONE), { ...values, ...overrides });
}

test('a finish time before the start time is on the next day', () => {
  const { data } = validateShift({ startTime: '22:00', endTime: '05:00' });

  expect(data.plannedEnd).toBe('2027-03-01T18:00:00.000Z');
});

test.each([
  [{ endDayKey: '2027-02-28' }, { endDayKey: 'Finish after the start' }],
  [{ endDayKey: '2027-03-08' }, { endDayKey: 'Finish within 7 days' }],
  [{ driver: null }, { driver: 'Choose a driver' }],
  [{ breakText: '1 h' }, { breakText: 'Enter whole minutes, such as 30' }],
  [{ breakText: '540' }, { breakText: 'Make it shorter than the shift' }],
  [{ lengthM: 'long' }, { lengthM: 'Enter 2 to 60 m' }],
])('refuses %j', (overrides, expectedErrors) => {
  expect(validateShift(overrides).errors).toEqual(expectedErrors);
});

test.each([
  [{ endTime: '11:00' }, null],
  [{ endTime: '15:00' }, 30],
  [{ endTime: '18:00' }, 60],
  [{ endTime: '15:00', endDayKey: '2027-03-02' }, 12 * 60 + 30],
])('a shift from 6 am to %j has an unpaid break of %p minutes', (overrides, expectedMinutes) => {
  expect(validateShift(overrides).data.unpaidBreakMinutes).toBe(expectedMinutes);
});

test('a typed unpaid break replaces the suggested one', () => {
  expect(validateShift({ breakText: '45' }).data.unpaidBreakMinutes).toBe(45);
});

test('editing a shift that has no unpaid break adds none', () => {
  const values = buildShiftValues(
    {
      driver,
      vehicles: [vehicle],
      start: '2027-02-28T19:00:00.000Z',
      end: '2027-03-01T04:00:00.000Z',
      unpaidBreakMinutes: null,
    },
    TIME_ZONE,
  );

  expect(validateShift(values).data.unpaidBreakMinutes).toBeNull();
});

test('parses a typed length and mass', () => {
  const { data } = validateShift({ lengthM: '19,5', grossMassKg: '42,500' });

  expect(data).toMatchObject({ lengthM: 19.5, grossMassKg: 42_500 });
});

test('editing keeps the finish of a shift that lasts several days', () => {
  const end = '2027-03-04T04:00:00.000Z';
  const shift = { driver, vehicles: [vehicle], start: '2027-02-28T19:00:00.000Z', end };

  expect(validateShift(buildShiftValues(shift, TIME_ZONE)).data.plannedEnd).toBe(end);
});
