import { useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Below this width, measured in text-scaled points, trailing content would crush the title.
const MIN_INLINE_TRAILING_WIDTH = 300;
// A leading element can be a Plate, which is twice as wide as an icon tile.
const LEADING_ELEMENT_ALLOWANCE = 40;

/** trailing moves under the labels on a narrow screen. accessory, a glyph or a word, stays at the edge. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  accessory,
  onPress,
  isPadded = true,
  style,
  ...viewProps
}) {
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const usableWidth = width / fontScale - (leading ? LEADING_ELEMENT_ALLOWANCE : 0);
  const isStacked = usableWidth < MIN_INLINE_TRAILING_WIDTH;
  const rowStyle = [styles.row, isPadded && styles.padded, style];
  const content = (
    <>
      {leading ?? (icon ? <IconTile icon={icon} tone={tone} /> : null)}
      <View style={styles.labels}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="meta" color="secondary">
            {subtitle}
          </Text>
        ) : null}
        {trailing && isStacked ? <View style={styles.stacked}>{trailing}</View> : null}
      </View>
      {trailing && !isStacked ? <View style={styles.trailing}>{trailing}</View> : null}
      {accessory ?? (onPress && !trailing ? <Icon name="chevron-right" color="secondary" /> : null)}
    </>
  );

  if (!onPress) {
    return (
      <View style={rowStyle} {...viewProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={rowStyle} pressedStyle={styles.pressed} {...viewProps}>
      {content}
    </Touchable>
  );
}

const createStyles = (colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  padded: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pressed: { backgroundColor: colors.pressed },
  labels: { flex: 1, gap: 1 },
  trailing: { maxWidth: '48%' },
  stacked: { alignItems: 'flex-start', marginTop: spacing.xs },
});
