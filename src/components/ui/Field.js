import { View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { FieldError } from './FieldError';
import { Text } from './Text';

/** The label, outlined box and hint or error that every input shares. */
export function Field({
  label,
  hint,
  error,
  isFocused = false,
  isDisabled = false,
  style,
  children,
}) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="bodyStrong">{label}</Text> : null}
      <View
        style={[
          styles.box,
          isDisabled && styles.disabled,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {children}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="meta" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const createStyles = (colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.inputOutline,
    backgroundColor: colors.card,
  },
  disabled: { borderColor: colors.outline, backgroundColor: colors.tones.neutral.fill },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}, 0 0 0 4px ${colors.tones.primary.outline}`,
  },
  invalid: {
    borderColor: colors.tones.danger.dot,
    boxShadow: `0 0 0 1px ${colors.tones.danger.dot}`,
  },
});
