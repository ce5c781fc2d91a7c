import { Pressable, StyleSheet } from 'react-native';
import { PRESSED_OPACITY } from '../../theme/tokens';

/** A Pressable with the kit's pressed state. onPress is called without the event. */
export function Touchable({
  onPress,
  isSelected,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      // A toggle button is "selected" to VoiceOver and TalkBack, and "pressed" in ARIA.
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
