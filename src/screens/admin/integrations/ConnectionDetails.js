import { StyleSheet } from 'react-native';
import { ListCard, Stack, Text } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { spacing } from '../../../theme/tokens';

export function SelectableValue({ label, value }) {
  return (
    <Stack gap="xs" style={styles.row}>
      <Text variant="meta" color="secondary">
        {label}
      </Text>
      <Text variant="plate" selectable style={styles.value}>
        {value}
      </Text>
    </Stack>
  );
}

/** What to enter in a system that calls Haulbook. */
export function ConnectionDetails({ kind, apiKey = '<key>' }) {
  const { apiUrl } = useDevice().network;
  const isTraccar = kind === 'traccar';
  return (
    <ListCard>
      {isTraccar ? null : <SelectableValue label="Server address" value={apiUrl} />}
      {isTraccar ? (
        <SelectableValue label="Address for positions" value={`${apiUrl}/v1/traccar/positions`} />
      ) : null}
      {isTraccar ? (
        <SelectableValue label="Address for events" value={`${apiUrl}/v1/traccar/events`} />
      ) : null}
      <SelectableValue label="Header to set" value={`Authorization: Bearer ${apiKey}`} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  value: { fontSize: 13, letterSpacing: 0 },
});
