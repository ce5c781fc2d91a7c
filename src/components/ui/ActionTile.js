import { StyleSheet } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../theme/tokens';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

export function ActionTile({ icon, label, onPress, tone }) {
  const isNarrow = useIsNarrow();
  return (
    <Card isPadded={false} onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <Text
        variant="metaStrong"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={isNarrow && styles.narrowLabel}
      >
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  narrowLabel: { fontSize: 11, letterSpacing: -0.1 },
});
