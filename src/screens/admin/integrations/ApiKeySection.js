import { Button, Card, ListRow, Row, Section, Stack, useConfirm } from '../../../components/ui';
import { layoutStyles } from '../../../components/ui/layoutStyles';
import { useDevice } from '../../../context/DeviceContext';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useIntegrationActions } from '../../../hooks/useIntegrations';
import { ConnectionDetails } from './ConnectionDetails';

export function ApiKeySection({ integration, onIssueKey }) {
  const { id, kind, keySuffix, name } = integration;
  const { toast } = useDevice();
  const { revokeApiKey } = useIntegrationActions();
  const confirm = useConfirm();
  const runWithErrorDialog = useRunWithErrorDialog();

  async function replaceKey() {
    const isConfirmed = await confirm({
      icon: 'key-change',
      tone: 'warning',
      title: 'Replace this key?',
      message: `It stops working at once. ${name} cannot call Haulbook until you enter the new one there.`,
      confirmLabel: 'Replace key',
    });
    if (isConfirmed) await onIssueKey();
  }

  async function revokeKey() {
    const isConfirmed = await confirm({
      icon: 'key-remove',
      tone: 'danger',
      title: 'Revoke this key?',
      message: `It stops working at once. ${name} cannot call Haulbook until you issue another.`,
      confirmLabel: 'Revoke key',
    });
    if (!isConfirmed) return;
    const isRevoked = await runWithErrorDialog('Could not revoke the key', () => revokeApiKey(id));
    if (isRevoked) toast.show('Key revoked');
  }

  if (!keySuffix) {
    return (
      <Section title="API key" isCompact>
        <Card>
          <Stack>
            <ListRow
              isPadded={false}
              icon="key-outline"
              tone="neutral"
              title="No key"
              subtitle={`${name} needs one to call Haulbook.`}
            />
            {integration.url ? (
              <Button label="Issue API key" size="small" variant="secondary" onPress={onIssueKey} />
            ) : null}
          </Stack>
        </Card>
      </Section>
    );
  }
  return (
    <Section title="API key" isCompact>
      <Card>
        <Stack>
          <ListRow
            isPadded={false}
            icon="key-outline"
            title={`Key ending in ${keySuffix}`}
            subtitle="If it is lost, replace it."
          />
          <Row gap="sm">
            <Button
              label="Replace"
              size="small"
              variant="secondary"
              style={layoutStyles.fill}
              onPress={replaceKey}
            />
            <Button
              label="Revoke"
              size="small"
              variant="secondary"
              style={layoutStyles.fill}
              onPress={revokeKey}
            />
          </Row>
        </Stack>
      </Card>
      <ConnectionDetails kind={kind} />
    </Section>
  );
}
