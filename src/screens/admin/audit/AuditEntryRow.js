import { StyleSheet } from 'react-native';
import { IconTile, Row, Stack, Text } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { spacing } from '../../../theme/tokens';
import { formatDateTime } from '../../../utils/format';
import { listAuditDetails } from './auditDetails';
import { describeAuditEntry, getSubjectIcon } from './auditWording';

export function AuditEntryRow({ entry }) {
  const { timeZone } = useUser();

  return (
    <Row accessible align="flex-start" style={styles.row}>
      <IconTile icon={getSubjectIcon(entry.subjectTable)} />
      <Stack gap="xs" style={styles.content}>
        <Text variant="bodyStrong">{describeAuditEntry(entry)}</Text>
        {listAuditDetails(entry.details, timeZone).map(({ label, before, value }, index) => (
          <Text key={index} variant="meta" color="secondary">
            {label}: {before ? `${before} → ` : null}
            <Text variant="metaStrong">{value}</Text>
          </Text>
        ))}
        <Text variant="meta" color="secondary">
          {formatDateTime(entry.occurredAt, timeZone)}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { flex: 1 },
});
