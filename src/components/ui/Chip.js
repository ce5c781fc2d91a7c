import { View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, isSelected = false, onPress, icon }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable isSelected={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon ? <Icon name={icon} size={17} color={color} /> : null}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const createStyles = (colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%', minHeight: sizes.touchTarget },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: 40,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.tones.neutral.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
});
