import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { COMPACT_FONT_SCALE_LIMIT, radii, sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Pill({ label, tone = 'neutral', icon, onPress }) {
  const { colors } = useTheme();
  const pill = (
    <View style={[styles.pill, { backgroundColor: colors.tones[tone].fill }]}>
      {icon ? <Icon name={icon} size={15} color={tone} /> : null}
      <Text
        variant="metaStrong"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {label}
      </Text>
    </View>
  );

  if (!onPress) return <View style={styles.wrapper}>{pill}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.wrapper, styles.target]}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The row wrapper keeps the pill from stretching in a column, without overriding alignment.
  wrapper: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  target: { minHeight: sizes.touchTarget },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
});
