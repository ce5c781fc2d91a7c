import { z } from 'zod';
import { countDaysBetween } from '../utils/time';

export const MAX_EXPORT_DAYS = 366;

export const exportRangeSchema = z
  .object({ from: z.string(), to: z.string() })
  .refine(({ from, to }) => from <= to, {
    path: ['from'],
    message: 'Choose a first day on or before the last day',
  })
  .refine(({ from, to }) => countDaysBetween(from, to) < MAX_EXPORT_DAYS, {
    path: ['from'],
    message: `Choose ${MAX_EXPORT_DAYS} days or fewer`,
  });

export function isExportPending({ status }) {
  return status === 'queued' || status === 'building';
}
