import { StyleSheet } from 'react-native';
import { Pill, Row, Stack, Text } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../../utils/format';
import { ROW_STATUSES } from './importLabels';

export function ImportRow({ row }) {
  return (
    <Stack accessible gap="xs" style={styles.row}>
      <Row justify="space-between">
        <Text variant="bodyStrong">{joinDetails(`Row ${row.number}`, row.title)}</Text>
        <Pill {...ROW_STATUSES[row.status]} />
      </Row>
      {row.summary ? (
        <Text variant="meta" color="secondary">
          {row.summary}
        </Text>
      ) : null}
      {row.note ? (
        <Text variant="metaStrong" color="warning">
          {row.note}
        </Text>
      ) : null}
      {row.errors.map(({ column, message }) => (
        <Text key={`${column}:${message}`}>
          {column ? <Text variant="bodyStrong" color="danger">{`${column}: `}</Text> : null}
          {message}
        </Text>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
