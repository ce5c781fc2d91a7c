import { startTransition, useOptimistic } from 'react';
import { TextInput } from 'react-native';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { fontFamilies, spacing } from '../../theme/tokens';

export function BareTextInput({ value, onChangeText, style, ...inputProps }) {
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  // Inside a Portal, value arrives one commit after the keystroke. TextInput would restore the
  // previous text in between and move the cursor, so the typed text is shown until then.
  const [text, setTypedText] = useOptimistic(value);

  function handleChangeText(typedText) {
    if (value !== undefined) startTransition(() => setTypedText(typedText));
    onChangeText?.(typedText);
  }

  return (
    <TextInput
      value={text}
      onChangeText={handleChangeText}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const createStyles = (colors) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
