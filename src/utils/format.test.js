import { formatExcerpt } from './format';

test('an excerpt keeps a note that fits', () => {
  expect(formatExcerpt('Air leak', 8)).toBe('Air leak');
});

test('an excerpt ends a longer note with an ellipsis', () => {
  expect(formatExcerpt('Air leak at the wheel', 9)).toBe('Air leak…');
});

test('an excerpt joins lines', () => {
  expect(formatExcerpt('Air leak\n\nLeft wheel')).toBe('Air leak Left wheel');
});

test('an excerpt does not split an emoji', () => {
  expect(formatExcerpt('🚚🚚🚚', 2)).toBe('🚚🚚…');
});
