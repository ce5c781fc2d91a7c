import { View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { radii } from '../../theme/tokens';
import { Text } from './Text';

function getInitials(name) {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([firstCharacter]) => firstCharacter);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({ name, size = 42 }) {
  const styles = useStyles(createStyles);
  const fontSize = Math.round(size * 0.36);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        variant="bodyStrong"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {getInitials(name ?? '')}
      </Text>
    </View>
  );
}

const createStyles = (colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
});
