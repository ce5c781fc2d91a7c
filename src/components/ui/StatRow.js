import { View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { sizes, spacing } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Figures side by side, for the inside of a primary Card. */
export function StatRow({ stats }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      {stats.map(({ value, suffix, label, onPress }, index) => {
        const Container = onPress ? Touchable : View;
        return (
          <Container
            key={label}
            accessible
            onPress={onPress}
            style={[styles.stat, index > 0 && styles.divided]}
          >
            <Text variant="figure" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
              {value}
              {suffix ? (
                <Text variant="heading" color="onPrimary">
                  {suffix}
                </Text>
              ) : null}
            </Text>
            <Text variant="meta" color="onPrimarySecondary">
              {label}
            </Text>
          </Container>
        );
      })}
    </View>
  );
}

const createStyles = (colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  stat: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget },
  divided: {
    paddingLeft: spacing.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.onPrimaryFillTrack,
  },
});
