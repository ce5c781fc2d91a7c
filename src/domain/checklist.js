import { z } from 'zod';

export const MAX_ITEM_COUNT = 30;
export const MAX_LABEL_LENGTH = 40;
export const MAX_GUIDANCE_LENGTH = 120;
export const MAX_COMMON_FAULT_COUNT = 6;

function hasDuplicates(texts) {
  return new Set(texts.map((text) => text.toLowerCase())).size < texts.length;
}

function splitLines(text) {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Parses the item form, in which commonFaults is typed one fault per line. */
export function buildItemSchema(otherLabels) {
  return z.object({
    label: z
      .string()
      .trim()
      .min(1, 'Name the item')
      .refine((label) => !hasDuplicates([...otherLabels, label]), 'Another item has this name'),
    guidance: z.string().trim().min(1, 'Say what the driver looks for'),
    commonFaults: z
      .string()
      .transform(splitLines)
      .refine(
        (faults) => faults.length <= MAX_COMMON_FAULT_COUNT,
        `List up to ${MAX_COMMON_FAULT_COUNT} faults`,
      )
      .refine(
        (faults) => faults.every((fault) => fault.length <= MAX_LABEL_LENGTH),
        `Keep each fault to ${MAX_LABEL_LENGTH} characters`,
      )
      .refine((faults) => !hasDuplicates(faults), 'List each fault once'),
  });
}

export function moveItem(items, fromIndex, toIndex) {
  const reordered = [...items];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}

export function areItemsEqual(items, otherItems) {
  const serializeItems = (list) =>
    JSON.stringify(list.map((item) => [item.code, item.label, item.guidance, item.commonFaults]));
  return serializeItems(items) === serializeItems(otherItems);
}
