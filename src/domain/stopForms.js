import { z } from 'zod';
import { buildNoteSchema, buildOptionalSchema, signatureSchema } from './validation';

const MAX_WEIGHT_KG = 200_000;

const photosSchema = z.array(z.unknown());

/** Parses typed kilograms, such as "6,400" or "12.5". */
const weightSchema = z
  .string()
  // The decimal keypad has a comma instead of a point in some regions.
  .transform((text) => text.replace(/^(\d+),(\d{1,2})$/, '$1.$2'))
  .pipe(z.string().regex(/^(\d+|\d{1,3}(,\d{3})+)(\.\d*)?$/, 'Enter kilograms, such as 6400'))
  .transform((text) => Number(text.replaceAll(',', '')))
  .pipe(z.number().max(MAX_WEIGHT_KG, 'Check the weight'));

function hasLoadDetails({ consignmentNo, items, weightKg, photos }) {
  return Boolean(consignmentNo || items) || weightKg !== null || photos.length > 0;
}

export const loadSheetSchema = z
  .object({
    consignmentNo: buildOptionalSchema(z.string()),
    items: buildOptionalSchema(z.string()),
    weightKg: buildOptionalSchema(weightSchema),
    photos: photosSchema,
  })
  .refine(hasLoadDetails, { path: ['items'], error: 'Say what the load is, or add a photo' });

export const signedPodSchema = z.object({
  receiverName: z.string().trim().min(1, 'Enter the receiver’s name'),
  signature: signatureSchema,
  photos: photosSchema,
});

export const unsignedPodSchema = z.object({
  unavailableReason: buildNoteSchema('Say why nobody could sign'),
  photos: photosSchema.min(1, 'Add a photo of where you left it'),
});

export const failureSchema = z.object({
  reason: buildNoteSchema('Say why it was not delivered'),
});
