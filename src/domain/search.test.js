import { includesSearch } from './search';

test.each(['xb18', 'XB 18', 'xb-18-rd', ''])('"%s" finds XB18RD', (search) => {
  expect(includesSearch([undefined, 'XB18RD'], search)).toBe(true);
});

test('a match does not span two texts', () => {
  expect(includesSearch(['XB18RD', 'Mia Nguyen'], 'rdmia')).toBe(false);
});
