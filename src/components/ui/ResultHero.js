import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';

export function ResultHero({ tone = 'success', icon = TONE_ICONS[tone], title, message }) {
  const { colors } = useTheme();
  const { fill, outline } = colors.tones[tone];
  return (
    <Stack gap="sm" style={styles.hero}>
      <View style={[styles.halo, { backgroundColor: fill }]}>
        <View style={[styles.disc, { backgroundColor: outline }]}>
          <Icon name={icon} size={48} color={tone} />
        </View>
      </View>
      <Text variant="display" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
  halo: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.pill,
  },
  disc: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  message: { fontSize: 16, lineHeight: 23 },
});
