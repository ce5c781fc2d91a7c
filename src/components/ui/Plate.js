import { View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { COMPACT_FONT_SCALE_LIMIT, radii } from '../../theme/tokens';
import { Text } from './Text';

export function Plate({ rego }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.wrapper}>
      <View style={styles.plate}>
        <Text variant="plate" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {rego}
        </Text>
      </View>
    </View>
  );
}

const createStyles = (colors) => ({
  // The row wrapper keeps the plate from stretching in a column, without overriding alignment.
  wrapper: { flexDirection: 'row' },
  plate: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderRadius: radii.plate,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
});
