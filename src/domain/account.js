import { z } from 'zod';
import { buildOptionalSchema, emailSchema, shortTextSchema } from './validation';

export const MIN_PASSWORD_LENGTH = 10;
export const RESET_CODE_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

export const passwordChangeSchema = z.object({
  currentPassword: z.string().min(1, 'Enter your current password'),
  newPassword: newPasswordSchema,
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmationSchema = z.object({
  code: z
    .string()
    .transform((text) => text.replace(/\s/g, ''))
    .refine(
      (code) => code.length === RESET_CODE_LENGTH && /^\d+$/.test(code),
      `Enter the ${RESET_CODE_LENGTH} digits from the e-mail`,
    ),
  newPassword: newPasswordSchema,
});

export const userSchema = z.object({
  role: z.enum(['driver', 'manager', 'admin']),
  name: shortTextSchema.min(1, 'Enter their full name'),
  email: emailSchema,
  phone: buildOptionalSchema(shortTextSchema.regex(/^\+?[\d ()-]{6,}$/, 'Check the phone number')),
  licenceNo: buildOptionalSchema(shortTextSchema),
  licenceExpiry: z.string().nullable(),
  baseTimeZone: z.string().nullable(),
});
