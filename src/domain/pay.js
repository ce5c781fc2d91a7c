import { z } from 'zod';
import { buildNoteSchema } from './validation';

const MAX_DAY_KM = 5000;

/** Parses a typed number into the API's decimal string, so that no digit is rounded away. */
function buildDecimalSchema({ min, max, decimalPlaces, message }) {
  const pattern = new RegExp(`^(\\d+\\.?|\\d*\\.\\d{1,${decimalPlaces}})$`);
  return (
    z
      .string()
      // The decimal keypad has a comma instead of a point in some regions.
      .transform((text) => text.replace(/[$\s]/g, '').replace(',', '.'))
      .refine((text) => pattern.test(text) && Number(text) >= min && Number(text) <= max, message)
      .transform((text) => String(Number(text)))
  );
}

export const payRateSchema = z
  .object({
    driver: z.object({ id: z.string() }).nullable(),
    effectiveFrom: z.string('Choose the first day of this rate'),
    hourly: buildDecimalSchema({
      min: 0,
      max: 1000,
      decimalPlaces: 4,
      message: 'Enter dollars an hour, such as 38.50',
    }),
    perKm: buildDecimalSchema({
      min: 0,
      max: 100,
      decimalPlaces: 4,
      message: 'Enter dollars a km, such as 0.50, or 0',
    }),
    overtimeAfterHours: buildDecimalSchema({
      min: 0,
      max: 24,
      decimalPlaces: 2,
      message: 'Enter up to 24 hours, such as 7.6',
    }),
    overtimeMultiplier: buildDecimalSchema({
      min: 1,
      max: 10,
      decimalPlaces: 2,
      message: 'Enter 1 to 10, such as 1.5',
    }),
  })
  .refine(({ hourly, perKm }) => hourly !== '0' || perKm !== '0', {
    path: ['hourly'],
    message: 'Pay by the hour, by the km, or both',
  })
  .transform(({ driver, ...terms }) => ({ ...terms, driverId: driver?.id ?? null }));

export const payFlagSchema = z.object({ note: buildNoteSchema('Say what needs checking') });

export const payDistanceSchema = z.object({
  actualKm: z
    .string()
    .trim()
    .regex(/^(\d+|\d,\d{3})$/, 'Enter whole kilometres, such as 420')
    .transform((text) => Number(text.replace(',', '')))
    .pipe(z.number().max(MAX_DAY_KM, 'Check the distance')),
  note: buildNoteSchema('Say where this figure comes from'),
});

export function needsAttention(line) {
  return line.status === 'review' || line.status === 'flagged';
}

export function canApprove(line) {
  return line.status !== 'approved' && line.blockers.length === 0;
}

/** @param {object[]} rates Of one driver, or the defaults, with the latest date first. */
export function findCurrentRate(rates, todayKey) {
  return rates.find((rate) => rate.effectiveFrom <= todayKey);
}
