import { z } from 'zod';
import {
  buildMassSchema,
  buildMetresSchema,
  buildNoteSchema,
  buildOptionalSchema,
  moneySchema,
  odometerSchema,
  shortTextSchema,
} from './validation';
import { isPowered } from './vehicle';

export const REGO_STATES = ['ACT', 'NSW', 'NT', 'QLD', 'SA', 'TAS', 'VIC', 'WA'];

const optionalKmSchema = buildOptionalSchema(odometerSchema);

export const vehicleSchema = z.object({
  rego: z
    .string()
    .transform((text) => text.replace(/[\s.·-]/g, '').toUpperCase())
    .pipe(
      z
        .string()
        .min(1, 'Enter the rego')
        .regex(/^[A-Z0-9]{1,9}$/, 'Use up to 9 letters and numbers'),
    ),
  type: z.enum(['rigid', 'prime_mover', 'trailer']),
  make: shortTextSchema.min(1, 'Enter the make'),
  model: shortTextSchema.min(1, 'Enter the model'),
  regoState: z.enum(REGO_STATES).nullable(),
  regoExpiry: z.string().nullable(),
  odometerKm: optionalKmSchema,
  heightM: buildMetresSchema(1, 5),
  widthM: buildMetresSchema(1, 3.5),
  lengthM: buildMetresSchema(2, 30),
  grossMassKg: buildMassSchema(500, 100_000),
  nextServiceKm: optionalKmSchema,
  nextServiceDate: z.string().nullable(),
  telematicsId: buildOptionalSchema(shortTextSchema),
});

const toText = (value) => String(value ?? '');

/** Returns the form values for a vehicle, or blank ones to register a new one. */
export function buildVehicleFormValues(vehicle = {}) {
  return {
    rego: toText(vehicle.rego),
    type: vehicle.type ?? 'rigid',
    make: toText(vehicle.make),
    model: toText(vehicle.model),
    regoState: vehicle.regoState ?? null,
    regoExpiry: vehicle.regoExpiry ?? null,
    odometerKm: '',
    heightM: toText(vehicle.heightM),
    widthM: toText(vehicle.widthM),
    lengthM: toText(vehicle.lengthM),
    grossMassKg: toText(vehicle.grossMassKg),
    nextServiceKm: toText(vehicle.nextServiceKm),
    nextServiceDate: vehicle.nextServiceDate ?? null,
    telematicsId: toText(vehicle.telematicsId),
  };
}

/** Returns the form values for a service record. Pass only a date for a new one. */
export function buildServiceFormValues(record) {
  return {
    date: record.date,
    odometerKm: toText(record.odometerKm),
    work: toText(record.work),
    cost: toText(record.cost),
    provider: toText(record.provider),
    nextServiceKm: toText(record.nextServiceKm),
    nextServiceDate: record.nextServiceDate ?? null,
  };
}

export function buildServiceRecordSchema(vehicle) {
  return z
    .object({
      date: z.string(),
      odometerKm: isPowered(vehicle) ? odometerSchema : optionalKmSchema,
      work: buildNoteSchema('Say what was done'),
      cost: moneySchema,
      provider: buildOptionalSchema(shortTextSchema),
      nextServiceKm: optionalKmSchema,
      nextServiceDate: z.string().nullable(),
    })
    .refine((values) => values.nextServiceKm === null || values.nextServiceKm > values.odometerKm, {
      path: ['nextServiceKm'],
      error: 'Enter a reading above the odometer at this service',
    })
    .refine((values) => values.nextServiceDate === null || values.nextServiceDate > values.date, {
      path: ['nextServiceDate'],
      error: 'Choose a date after this service',
    });
}

export function buildOdometerUpdateSchema(vehicle) {
  return z
    .object({ odometerKm: odometerSchema, reason: buildOptionalSchema(buildNoteSchema()) })
    .refine((values) => values.odometerKm >= vehicle.odometerKm || values.reason !== null, {
      path: ['reason'],
      error: 'Say why the reading is lower',
    });
}
