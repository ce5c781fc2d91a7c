import { ActivityIndicator } from 'react-native';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { usePressAction } from './usePressAction';

/** variant is 'outlined', 'secondary' (tinted) or 'plain'. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled = false,
  style,
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { handlePress, isSlow } = usePressAction(onPress);
  const color = { outlined: colors.text, secondary: colors.primary, plain: colors.textSecondary }[
    variant
  ];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {isSlow ? <ActivityIndicator color={color} /> : <Icon name={icon} size={24} color={color} />}
    </Touchable>
  );
}

const createStyles = (colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  outlined: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
  secondary: { backgroundColor: colors.tint },
  disabled: { opacity: 0.35 },
});
