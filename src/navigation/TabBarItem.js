import { View } from 'react-native';
import { Icon, Text, Touchable, useIsNarrow } from '../components/ui';
import { useStyles, useTheme } from '../context/ThemeContext';
import { COMPACT_FONT_SCALE_LIMIT, radii, spacing } from '../theme/tokens';

export const RAISED_OVERHANG = 22;
const BAR_HEIGHT = 66;
const MAX_BADGE_COUNT = 99;

export function TabBarItem({ label, icon, badge, isRaised = false, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const color = isSelected ? 'primary' : 'secondary';

  return (
    <Touchable
      role="tab"
      aria-label={badge ? `${label}, ${badge}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isRaised && styles.raisedTab]}
    >
      <View
        style={
          isRaised
            ? [styles.raisedButton, isSelected && styles.selectedRaisedButton]
            : [styles.iconBox, isSelected && styles.selectedIconBox]
        }
      >
        {isRaised ? (
          <Icon name={icon} size={26} color={isSelected ? 'onPrimary' : colors.onAccent} />
        ) : (
          <Icon name={icon} size={24} color={color} />
        )}
        {badge ? (
          <View style={styles.badge}>
            <Text
              variant="caption"
              color="onPrimary"
              allowFontScaling={false}
              numberOfLines={1}
              style={styles.smallLabel}
            >
              {badge > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge}
            </Text>
          </View>
        ) : null}
      </View>
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={isNarrow && styles.smallLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = (colors) => ({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    height: BAR_HEIGHT,
    paddingBottom: 9,
  },
  raisedTab: { height: BAR_HEIGHT + RAISED_OVERHANG, marginTop: -RAISED_OVERHANG, gap: spacing.xs },
  iconBox: {
    width: 48,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedIconBox: { backgroundColor: colors.tint },
  raisedButton: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: colors.card,
    backgroundColor: colors.accent,
    boxShadow: colors.floatingShadow,
  },
  selectedRaisedButton: { backgroundColor: colors.primaryFill },
  badge: {
    position: 'absolute',
    top: -5,
    right: -2,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.card,
    backgroundColor: colors.dangerFill,
  },
  smallLabel: { fontSize: 11 },
});
