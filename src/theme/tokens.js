export const lightColors = {
  page: '#F3F3F6',
  card: '#FFFFFF',
  outline: '#E2E6EF',
  text: '#171C30',
  textSecondary: '#555E74',
  primary: '#213EA7',
  primaryFill: '#213EA7',
  onPrimaryFill: '#FFFFFF',
  onPrimaryFillSecondary: '#CBD5FA',
  onPrimaryFillTrack: 'rgba(255, 255, 255, 0.24)',
  tint: '#EAEEFF',
  accent: '#2F58EE',
  onAccent: '#FFFFFF',
  dangerFill: '#A22532',
  muted: '#E2E6EF',
  inputOutline: '#7C869E',
  placeholder: '#667088',
  pressed: 'rgba(23, 28, 48, 0.06)',
  scrim: 'rgba(14, 17, 28, 0.48)',
  floatingShadow: '0 6px 20px rgba(23, 28, 48, 0.14)',
  drawing: { line: '#213EA7', detail: '#B9C7F8', fill: '#DFE6FF', paper: '#FFFFFF' },
  tones: {
    neutral: { fill: '#EAECF2', text: '#555E74', dot: '#6B748B', outline: '#D5DAE5' },
    primary: { fill: '#EAEEFF', text: '#213EA7', dot: '#2F58EE', outline: '#C9D4FB' },
    success: { fill: '#E7F4EA', text: '#176040', dot: '#218653', outline: '#BADFC5' },
    warning: { fill: '#FDF3E0', text: '#725000', dot: '#B47A00', outline: '#EFD9A7' },
    danger: { fill: '#FBE9EB', text: '#A22532', dot: '#C83240', outline: '#F0C1C7' },
  },
};

export const darkColors = {
  page: '#0E1116',
  card: '#161B22',
  outline: '#303944',
  text: '#F2F4F8',
  textSecondary: '#A9B1BD',
  primary: '#9DB1FA',
  primaryFill: '#2C4BC0',
  onPrimaryFill: '#FFFFFF',
  onPrimaryFillSecondary: '#D5DDFC',
  onPrimaryFillTrack: 'rgba(255, 255, 255, 0.24)',
  tint: '#1D2744',
  accent: '#6D8AF3',
  onAccent: '#0E1116',
  dangerFill: '#B42E3C',
  muted: '#272F3A',
  inputOutline: '#6F7B8C',
  placeholder: '#929CAB',
  pressed: 'rgba(242, 244, 248, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  floatingShadow: '0 6px 20px rgba(0, 0, 0, 0.55)',
  drawing: { line: '#9DB1FA', detail: '#435591', fill: '#2A3968', paper: '#161B22' },
  tones: {
    neutral: { fill: '#242B35', text: '#B6BECA', dot: '#8B95A5', outline: '#38424F' },
    primary: { fill: '#1D2744', text: '#9DB1FA', dot: '#6D8AF3', outline: '#31406F' },
    success: { fill: '#142E22', text: '#86D9A8', dot: '#41B576', outline: '#24503A' },
    warning: { fill: '#33280F', text: '#F2CB74', dot: '#DDA32B', outline: '#59461A' },
    danger: { fill: '#3A1B20', text: '#FBA3AB', dot: '#EE6572', outline: '#632D35' },
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { plate: 6, input: 12, tile: 12, button: 16, card: 18, sheet: 28, pill: 999 };

export const sizes = { touchTarget: 48, input: 54, button: 56, maxContentWidth: 720 };

export const PRESSED_OPACITY = 0.7;

/** Caps the system text scale of labels inside fixed-width controls, such as tabs. */
export const COMPACT_FONT_SCALE_LIMIT = 1.25;

// Each weight is its own family: Android ignores fontWeight on fonts loaded at run time.
export const fontFamilies = {
  heading: 'DMSans_800ExtraBold',
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'DMMono_500Medium',
};

export const typography = {
  display: { fontFamily: fontFamilies.heading, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.heading, fontSize: 21, lineHeight: 27, letterSpacing: -0.2 },
  heading: { fontFamily: fontFamilies.heading, fontSize: 18, lineHeight: 24, letterSpacing: -0.1 },
  figure: { fontFamily: fontFamilies.heading, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  metaStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  plate: { fontFamily: fontFamilies.mono, fontSize: 15, lineHeight: 20, letterSpacing: 1 },
};

/** Resolves the color prop of Text and Icon. A value that is not a name is returned unchanged. */
export function resolveColor(colors, name) {
  const namedColors = {
    text: colors.text,
    secondary: colors.textSecondary,
    onPrimary: colors.onPrimaryFill,
    onPrimarySecondary: colors.onPrimaryFillSecondary,
  };
  return namedColors[name] ?? colors.tones[name]?.text ?? name;
}
