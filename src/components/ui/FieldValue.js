import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** The chosen value, or its placeholder, in a field that opens a picker. */
export function FieldValue({ text, placeholder, icon, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row} {...viewProps}>
      <Text color={text ? 'text' : colors.placeholder} style={styles.text}>
        {text ?? placeholder}
      </Text>
      {icon ? <Icon name={icon} color="secondary" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input - 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, fontSize: 16 },
});
