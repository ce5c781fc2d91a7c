import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { useTheme } from '../../context/ThemeContext';
import { COMPACT_FONT_SCALE_LIMIT, radii, sizes, spacing } from '../../theme/tokens';
import { getChoiceStyle } from './getChoiceStyle';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedChoice({ label, options, value, onChange }) {
  const { colors } = useTheme();
  const { haptics } = useDevice();

  function selectOption(option) {
    haptics.tap();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = option.tone ?? 'primary';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={[styles.option, getChoiceStyle(colors, { tone, isSelected })]}
          >
            {isSelected && option.icon ? <Icon name={option.icon} size={18} color={tone} /> : null}
            <Text
              variant="bodyStrong"
              color={isSelected ? tone : 'text'}
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    minHeight: sizes.touchTarget,
    padding: 2,
    borderRadius: radii.input,
  },
});
