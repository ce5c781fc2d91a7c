import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import { getChoiceStyle } from './getChoiceStyle';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function RadioCard({
  title,
  description,
  tone = 'primary',
  icon,
  leading,
  isSelected = false,
  onPress,
}) {
  const { colors } = useTheme();
  const detailColor = isSelected ? tone : 'secondary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, getChoiceStyle(colors, { tone, isSelected })]}
    >
      {leading ?? (icon ? <Icon name={icon} size={24} color={detailColor} /> : null)}
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong" color={isSelected ? tone : 'text'}>
          {title}
        </Text>
        {description ? (
          <Text variant="meta" color={detailColor}>
            {description}
          </Text>
        ) : null}
      </View>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={24}
        color={detailColor}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
});
