import { Pressable, StyleSheet } from 'react-native';
import { PRESSED_OPACITY } from '../../theme/tokens';

/** A Pressable with the kit's pressed state. onPress is called without the event. */
export function Touchable({ onPress, style, pressedStyle = styles.pressed, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
