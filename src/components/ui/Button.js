import { useContext } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import { CardToneContext } from './CardToneContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePressAction } from './usePressAction';

function getVariantColors(colors, variant, cardTone) {
  return {
    primary: { background: colors.primaryFill, foreground: colors.onPrimaryFill },
    secondary: {
      background: cardTone === 'tint' ? colors.card : colors.tint,
      foreground: colors.primary,
    },
    muted: { background: colors.muted, foreground: colors.textSecondary },
    danger: { background: colors.dangerFill, foreground: colors.onPrimaryFill },
    text: { foreground: cardTone === 'primary' ? colors.onPrimaryFill : colors.primary },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const cardTone = useContext(CardToneContext);
  const { handlePress, isSlow } = usePressAction(onPress);
  const isBusy = isLoading || isSlow;
  const isText = variant === 'text';
  const isLarge = size === 'large' && !isText;
  const { background, foreground } = getVariantColors(
    colors,
    isDisabled ? 'muted' : variant,
    cardTone,
  );

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[
        styles.button,
        isLarge && styles.large,
        isText ? styles.text : { backgroundColor: background },
        isDisabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon ? <Icon name={icon} size={isLarge ? 21 : 19} color={foreground} /> : null}
        <Text variant={isLarge ? 'button' : 'bodyStrong'} color={foreground} align="center">
          {label}
        </Text>
      </View>
      {isBusy ? <ActivityIndicator color={foreground} style={StyleSheet.absoluteFill} /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.lg, borderRadius: radii.button },
  text: { paddingHorizontal: 0 },
  disabled: { opacity: 0.6 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  // The label keeps its space, so that the button does not resize around the spinner.
  hidden: { opacity: 0 },
});
