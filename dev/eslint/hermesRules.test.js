import { Linter } from 'eslint';
import hermesRules from './hermesRules';

const CONFIG = {
  languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
  rules: hermesRules,
};

const lintCode = (code) => new Linter().verify(code, CONFIG);

test.each([
  'rows.toSorted()',
  'Object.groupBy(rows, getKey)',
  'rowsById.values().filter(isOpen)',
  'new Intl.RelativeTimeFormat()',
  'new Intl.NumberFormat("en-AU", { notation: "compact" })',
  'crypto.randomUUID()',
  '/[a--b]/v',
  '<View>{rowCount && <List />}</View>',
])('refuses %s', (code) => {
  expect(lintCode(code)).toEqual([
    expect.objectContaining({ message: expect.stringContaining('on a phone') }),
  ]);
});

test.each(['[...rows].sort()', 'Object.values(rowsById).filter(isOpen)', 'rows.toReversed()'])(
  'allows %s',
  (code) => {
    expect(lintCode(code)).toEqual([]);
  },
);
