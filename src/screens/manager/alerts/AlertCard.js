import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Icon,
  IconTile,
  Row,
  Stack,
  Text,
  Touchable,
  useConfirm,
  useIsNarrow,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useSetAlertStatus } from '../../../hooks/useAlerts';
import { useNow } from '../../../hooks/useClock';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { formatRelativeTime, joinDetails } from '../../../utils/format';
import { ALERT_KINDS, ALERT_SEVERITY_BADGES } from '../../../utils/labels';
import { getAlertRoute } from './alertRoutes';

const STATUS_NOTES = { acknowledged: 'Acknowledged', resolved: 'Resolved' };

function describeResolution({ kind, severity }) {
  if (kind !== 'defect')
    return 'This only clears the alert. It does not change the record behind it.';
  return severity === 'critical'
    ? 'Resolving the alert does not return the vehicle to service. Sign off the defect to do that.'
    : 'This only clears the alert. The defect stays open until it is signed off.';
}

function AlertActions({ alert }) {
  const confirm = useConfirm();
  const setAlertStatus = useSetAlertStatus();
  const runWithErrorDialog = useRunWithErrorDialog();
  const saveStatus = (status) =>
    runWithErrorDialog('Alert not updated', () => setAlertStatus(alert.id, status));

  async function resolveAlert() {
    const isConfirmed = await confirm({
      icon: 'bell-check-outline',
      title: 'Resolve this alert?',
      message: describeResolution(alert),
      confirmLabel: 'Resolve alert',
    });
    if (isConfirmed) await saveStatus('resolved');
  }

  const buttonProps = { variant: 'secondary', size: 'small', style: styles.action };
  return (
    <Row gap="sm" wrap>
      {alert.status === 'open' ? (
        <Button label="Acknowledge" onPress={() => saveStatus('acknowledged')} {...buttonProps} />
      ) : null}
      <Button label="Resolve" icon="check" onPress={resolveAlert} {...buttonProps} />
    </Row>
  );
}

export function AlertCard({ alert }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const isResolved = alert.status === 'resolved';
  const severity = ALERT_SEVERITY_BADGES[alert.severity];
  const tone = isResolved ? 'neutral' : severity.tone;

  return (
    <Card>
      <Stack>
        <Touchable onPress={() => navigation.navigate(...getAlertRoute(alert, timeZone))}>
          <Row align="flex-start">
            {isNarrow ? null : <IconTile icon={ALERT_KINDS[alert.kind].icon} tone={tone} />}
            <Stack gap="xs" style={styles.details}>
              <Text variant="bodyStrong">{alert.title}</Text>
              <Text variant="meta" numberOfLines={4}>
                {alert.message}
              </Text>
              <Text variant="meta" color="secondary">
                <Text variant="metaStrong" color={tone}>
                  {severity.label}
                </Text>
                {' · '}
                {joinDetails(
                  formatRelativeTime(alert.raisedAt, now, timeZone),
                  STATUS_NOTES[alert.status],
                )}
              </Text>
            </Stack>
            <Icon name="chevron-right" color="secondary" />
          </Row>
        </Touchable>
        {/* The list recycles cards; the key stops a busy button from carrying over to another alert. */}
        {isResolved ? null : <AlertActions key={alert.id} alert={alert} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ details: { flex: 1 }, action: { flexGrow: 1 } });
