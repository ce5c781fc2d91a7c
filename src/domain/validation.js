import { z } from 'zod';
import { formatInteger } from '../utils/format';
import { MAX_PHOTO_COUNT } from './photo';
import { isSignatureValid } from './signature';
import { MAX_ODOMETER_KM } from './vehicle';

export const MAX_NOTE_LENGTH = 4000;
export const MAX_SHORT_TEXT_LENGTH = 200;
const MAX_MONEY_AMOUNT = 9_999_999.99;

export const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter an e-mail address')
  .pipe(z.email('Check the e-mail address'));

/** Parses typed kilometres, with or without thousands separators. */
export const odometerSchema = z
  .string()
  .trim()
  .min(1, 'Enter the odometer reading')
  .regex(/^(\d+|\d{1,3}([, ]\d{3})+)$/, 'Enter whole kilometres, such as 412380')
  .transform((text) => Number(text.replace(/[, ]/g, '')))
  .pipe(z.number().max(MAX_ODOMETER_KM, 'Check the odometer reading'));

/** Parses typed dollars, such as "$1,240.5", into the API's decimal string, "1240.50". */
export const moneySchema = z
  .string()
  .trim()
  .min(1, 'Enter the cost, or 0')
  // The decimal keypad has a comma instead of a point in some regions.
  .transform((text) => text.replace(/^\$\s*/, '').replace(/^(\d+),(\d{1,2})$/, '$1.$2'))
  .pipe(z.string().regex(/^(\d+|\d{1,3}(,\d{3})+)(\.\d{0,2})?$/, 'Enter dollars, such as 1240.50'))
  .transform((text) => Number(text.replaceAll(',', '')))
  .pipe(z.number().max(MAX_MONEY_AMOUNT, 'Check the amount'))
  .transform((amount) => amount.toFixed(2));

/** Makes a text field's schema accept a blank field, as null. */
export function buildOptionalSchema(schema) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

/** Parses typed metres. The decimal keypad has a comma instead of a point in some regions. */
export function buildMetresSchema(min, max) {
  const message = `Enter ${min} to ${max} m`;
  return buildOptionalSchema(
    z
      .string()
      .transform((text) => Number(text.replace(',', '.')))
      .pipe(z.number(message).min(min, message).max(max, message)),
  );
}

/** Parses typed whole kilograms, with or without thousands separators. */
export function buildMassSchema(min, max) {
  const message = `Enter ${formatInteger(min)} to ${formatInteger(max)} kg`;
  return buildOptionalSchema(
    z
      .string()
      .transform((text) => Number(text.replace(/[, ]/g, '')))
      .pipe(z.int(message).min(min, message).max(max, message)),
  );
}

export const shortTextSchema = z
  .string()
  .trim()
  .max(MAX_SHORT_TEXT_LENGTH, `Keep it under ${MAX_SHORT_TEXT_LENGTH} characters`);

export function buildNoteSchema(requiredMessage) {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(MAX_NOTE_LENGTH, 'Keep it under 4,000 characters');
}

export const signatureSchema = z.custom(isSignatureValid, 'Sign with your finger above the line');

export const defectSchema = z.object({
  severity: z.enum(['minor', 'major'], 'Choose minor or major'),
  note: buildNoteSchema('Say what is wrong'),
  photos: z.array(z.unknown()).min(1, 'Add a photo of the defect').max(MAX_PHOTO_COUNT),
});

/**
 * Validates a form whose values live in a stored draft instead of react-hook-form.
 *
 * @returns {{data: object | null, errors: Record<string, string>}} The first message per field.
 */
export function validateDraft(schema, values) {
  const result = schema.safeParse(values);
  if (result.success) return { data: result.data, errors: {} };
  const { fieldErrors } = z.flattenError(result.error);
  const entries = Object.entries(fieldErrors).map(([field, [message]]) => [field, message]);
  return { data: null, errors: Object.fromEntries(entries) };
}
