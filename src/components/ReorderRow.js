import { StyleSheet } from 'react-native';
import { IconButton, Row, Text, useIsNarrow } from './ui';
import { spacing } from '../theme/tokens';

export function ReorderRow({ label, index, itemCount, onMove }) {
  const isNarrow = useIsNarrow();
  return (
    <Row gap={isNarrow ? 'xs' : 'sm'} style={[styles.row, isNarrow && styles.narrowRow]}>
      <Text variant="label" color="secondary" style={styles.position}>
        {index + 1}
      </Text>
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon="arrow-up"
        label={`Move ${label} up`}
        variant="secondary"
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${label} down`}
        variant="secondary"
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  narrowRow: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  position: { minWidth: 20 },
  label: { flex: 1 },
});
