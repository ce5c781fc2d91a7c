// Node and Chromium run the tests and the preview, so only lint catches a built-in that phones lack.
// The lists follow Hermes 250829098.0.17 and the polyfills of React Native 0.86 and Expo SDK 57.
const MESSAGE = 'It is missing on a phone, in Hermes and in its polyfills.';

const MISSING_GLOBALS = [
  'Atomics',
  'crypto',
  'document',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'sessionStorage',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
  'window',
];

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Math: ['sumPrecise'],
  Object: ['groupBy'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

// Hermes documents formatToParts only for numbers on Android.
const MISSING_METHODS = ['formatRange', 'formatToParts', 'toBase64', 'toHex', 'toSorted'];

const MISSING_SYNTAX_SELECTORS = [
  // Iterator helpers, as in map.values().filter(). Object.values(object) returns an array.
  'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
    '[object.arguments.length=0][object.callee.property.name=/^(entries|keys|values)$/]',
  'Literal[regex.flags=/v/]',
  'NewExpression[callee.object.name="Intl"] Property[key.name=/^(compactDisplay|dayPeriod|fractionalSecondDigits|notation|signDisplay)$/]',
];

module.exports = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map((name) => ({ name, message: MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: MESSAGE })),
    ),
    ...MISSING_METHODS.map((property) => ({ property, message: MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    ...MISSING_SYNTAX_SELECTORS.map((selector) => ({ selector, message: MESSAGE })),
    {
      selector: ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > [operator="&&"]',
      message:
        'Use a ternary: a left operand of 0 would be text outside Text, an error on a phone.',
    },
  ],
};
