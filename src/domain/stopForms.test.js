import { loadSheetSchema } from './stopForms';
import { validateDraft } from './validation';

const BLANK_LOAD = { consignmentNo: '', items: '', weightKg: '', photos: [] };

test.each([
  ['6,400', 6400],
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['0', 0],
])('parses the weight %s as %d kg', (weightKg, expectedKg) => {
  expect(loadSheetSchema.parse({ ...BLANK_LOAD, weightKg }).weightKg).toBe(expectedKg);
});

test.each(['-1', '6 t', '200001'])('refuses the weight %s', (weightKg) => {
  const { errors } = validateDraft(loadSheetSchema, { ...BLANK_LOAD, weightKg });

  expect(errors).toHaveProperty('weightKg');
});

test('refuses a blank load sheet', () => {
  expect(validateDraft(loadSheetSchema, BLANK_LOAD).errors).toHaveProperty('items');
});
