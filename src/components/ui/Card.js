import { View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { CardToneContext } from './CardToneContext';
import { Touchable } from './Touchable';

export function Card({
  tone,
  isHighlighted = false,
  isPadded = true,
  onPress,
  style,
  ...viewProps
}) {
  const styles = useStyles(createStyles);
  const cardStyle = [
    styles.card,
    isPadded ? styles.padded : styles.clipped,
    styles[tone],
    isHighlighted && styles.highlighted,
    style,
  ];

  return (
    <CardToneContext value={tone}>
      {onPress ? (
        <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
      ) : (
        <View style={cardStyle} {...viewProps} />
      )}
    </CardToneContext>
  );
}

const createStyles = (colors) => ({
  card: {
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
  tint: { borderColor: colors.tones.primary.outline, backgroundColor: colors.tint },
  primary: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
  // A shadow ring thickens the outline without moving the content.
  highlighted: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
});
