import { useContext } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { sizes, spacing } from '../../theme/tokens';
import { layoutStyles } from './layoutStyles';
import { ListCardContext } from './ListCardContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SwitchRow({ label, hint, value, onChange, isDisabled = false }) {
  const { colors } = useTheme();
  const isInListCard = useContext(ListCardContext);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, isInListCard && styles.padded]}
    >
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong">{label}</Text>
        {hint ? (
          <Text variant="meta" color="secondary">
            {hint}
          </Text>
        ) : null}
      </View>
      {/* The whole row is the control, so the Switch only shows its state. */}
      <View aria-hidden inert style={styles.indicator}>
        <Switch
          value={Boolean(value)}
          disabled={isDisabled}
          trackColor={{ false: colors.inputOutline, true: colors.accent }}
          thumbColor={colors.onPrimaryFill}
          activeThumbColor={colors.onPrimaryFill}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  padded: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  indicator: { pointerEvents: 'none' },
});
