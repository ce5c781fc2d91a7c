import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { resolveColor, typography } from '../../theme/tokens';

const HEADING_VARIANTS = ['display', 'title'];
const LARGE_VARIANTS = ['display', 'title', 'figure'];
const LARGE_FONT_SCALE_LIMIT = 1.5;

/** Stops a line from wrapping between "5:19" and "am". */
function keepTimesUnbroken(text) {
  return text.replace(/(\d) ([ap]m)\b/g, '$1\u00a0$2');
}

export function Text({ variant = 'body', color = 'text', align, style, children, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? LARGE_FONT_SCALE_LIMIT : undefined}
      style={[
        styles.text,
        typography[variant],
        { color: resolveColor(colors, color), textAlign: align },
        style,
      ]}
      {...textProps}
    >
      {typeof children === 'string' ? keepTimesUnbroken(children) : children}
    </NativeText>
  );
}

// Without flexShrink, text in a row overflows instead of wrapping.
const styles = StyleSheet.create({ text: { flexShrink: 1 } });
