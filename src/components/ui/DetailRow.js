import { isValidElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { ListCardContext } from './ListCardContext';
import { Text } from './Text';

/** value is text or an element, such as a Pill. */
export function DetailRow({ label, value }) {
  const isInListCard = useContext(ListCardContext);
  return (
    <View style={[styles.row, isInListCard && styles.padded]}>
      <Text color="secondary" style={styles.label}>
        {label}
      </Text>
      {isValidElement(value) ? (
        value
      ) : (
        <Text variant="bodyStrong" align="right">
          {value ?? '–'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  label: { flexShrink: 0, maxWidth: '55%' },
});
