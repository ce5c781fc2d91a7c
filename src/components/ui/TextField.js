import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BareTextInput } from './BareTextInput';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';

const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false };
// iOS keypads have no return key. Given a returnKeyType, React Native adds one above them.
const KEYPAD_INPUT_MODES = ['decimal', 'numeric', 'tel'];

/** style applies to the whole field and inputStyle to its TextInput. */
export function TextField({
  label,
  hint,
  error,
  suffix,
  isPassword = false,
  multiline = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      isFocused={isFocused}
      isDisabled={inputProps.editable === false}
      style={style}
    >
      <BareTextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        multiline={multiline}
        secureTextEntry={isPassword && !isRevealed}
        returnKeyType={KEYPAD_INPUT_MODES.includes(inputProps.inputMode) ? 'done' : undefined}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[multiline && styles.multiline, inputStyle]}
        {...(isPassword && PASSWORD_INPUT_PROPS)}
        {...inputProps}
      />
      {suffix ? (
        <Text color="secondary" style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
      {isPassword ? (
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 92, maxHeight: 200, paddingTop: 14, textAlignVertical: 'top' },
  suffix: { paddingRight: 14 },
});
