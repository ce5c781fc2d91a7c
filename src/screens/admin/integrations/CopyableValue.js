import { StyleSheet } from 'react-native';
import { IconButton, Row, Stack, Text } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { spacing } from '../../../theme/tokens';

// A zero-width space lets an address wrap between its parts instead of inside one.
const addBreakPoints = (text) => text.replace(/\/(?=\w)/g, '/\u200b');

export function CopyableValue({ label, value }) {
  const { clipboard, toast } = useDevice();
  const runWithErrorDialog = useRunWithErrorDialog();

  async function copyValue() {
    const isCopied = await runWithErrorDialog('Could not copy it', () => clipboard.copyText(value));
    if (isCopied) toast.show(`${label} copied`);
  }

  return (
    <Row gap="sm" style={styles.row}>
      <Stack gap="xs" style={styles.labels}>
        <Text variant="meta" color="secondary">
          {label}
        </Text>
        <Text variant="plate" style={styles.value}>
          {addBreakPoints(value)}
        </Text>
      </Stack>
      <IconButton icon="content-copy" label={`Copy ${label}`} onPress={copyValue} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  labels: { flex: 1 },
  value: { fontSize: 13, letterSpacing: 0 },
});
