import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';

/** Wraps Chips over several lines. Their touch targets already space the lines. */
export function ChipGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
