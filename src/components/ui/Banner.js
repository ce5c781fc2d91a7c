import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { usePressAction } from './usePressAction';

export function Banner({ tone = 'primary', icon = TONE_ICONS[tone], message, action }) {
  const { colors } = useTheme();
  const { handlePress } = usePressAction(action?.onPress);
  const { fill, outline } = colors.tones[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(isAlert ? message : null);

  return (
    <View style={[styles.banner, { backgroundColor: fill, borderColor: outline }]}>
      <View
        accessible
        role={isAlert ? 'alert' : undefined}
        aria-live="polite"
        style={styles.message}
      >
        <Icon name={icon} color={tone} />
        <Text variant="label" color={tone}>
          {message}
        </Text>
      </View>
      {action ? (
        <Touchable onPress={handlePress} style={styles.action}>
          <Text variant="bodyStrong" color={tone} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.md,
  },
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '36%',
    minHeight: sizes.touchTarget,
  },
  actionLabel: { fontSize: 14, textDecorationLine: 'underline' },
});
