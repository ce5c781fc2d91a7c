import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { BareTextInput } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({ value, onChangeText, placeholder = 'Search', style, ...inputProps }) {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, style]}>
      <Icon name="magnify" color="secondary" />
      <BareTextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          variant="plain"
          icon="close-circle"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}

const createStyles = (colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget + 2,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: radii.button,
    borderColor: colors.inputOutline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  input: { paddingHorizontal: 10 },
});
