import { Keyboard } from 'react-native';
import { FieldValue } from './FieldValue';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

export function FieldButton({ label, text, placeholder, icon, onPress }) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      accessibilityValue={{ text: text ?? placeholder }}
      onPress={handlePress}
      style={layoutStyles.fill}
    >
      <FieldValue text={text} placeholder={placeholder} icon={icon} />
    </Touchable>
  );
}
