import { darkColors, lightColors } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findPairsBelow(minimumContrast, pairs) {
  return pairs.filter(
    ([foreground, background]) => getContrast(foreground, background) < minimumContrast,
  );
}

function buildPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s palette', (_, colors) => {
  const tones = Object.values(colors.tones);

  test('text is readable on every surface', () => {
    const pairs = buildPairs(
      [colors.text, colors.textSecondary, colors.primary, ...tones.map((tone) => tone.text)],
      [colors.page, colors.card, colors.tint, colors.muted, ...tones.map((tone) => tone.fill)],
    );

    expect(findPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([]);
  });

  test('text is readable on filled controls and in inputs', () => {
    const pairs = [
      [colors.onPrimaryFill, colors.primaryFill],
      [colors.onPrimaryFillSecondary, colors.primaryFill],
      [colors.onPrimaryFill, colors.dangerFill],
      [colors.onAccent, colors.accent],
      [colors.placeholder, colors.card],
    ];

    expect(findPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([]);
  });

  test('control outlines and status dots are visible on the page and on cards', () => {
    const pairs = buildPairs(
      [colors.inputOutline, colors.accent, ...tones.map((tone) => tone.dot)],
      [colors.page, colors.card],
    );

    expect(findPairsBelow(MIN_CONTROL_CONTRAST, pairs)).toEqual([]);
  });
});
