import { Button, useConfirm } from '../../../components/ui';
import { useClock } from '../../../hooks/useClock';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useIntegrationActions, useIntegrations } from '../../../hooks/useIntegrations';
import { describeCallFailure } from '../../../utils/errorMessages/integrations';
import { formatAge } from '../../../utils/format';

function describeCheck({ errorCode, errorDetail }, { name }) {
  if (!errorCode) {
    return {
      icon: 'check',
      tone: 'success',
      title: 'Connection works',
      message: `${name} answered Haulbook.`,
    };
  }
  return {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'Connection failed',
    message: describeCallFailure(errorCode, errorDetail),
  };
}

function describeLastCall({ name, lastSuccessAt }, now) {
  return {
    icon: 'clock-outline',
    tone: 'primary',
    title: lastSuccessAt
      ? `Last call accepted ${formatAge(now - Date.parse(lastSuccessAt))}`
      : 'No call accepted yet',
    message: `Haulbook never calls ${name}, so it cannot test the connection from here. Send something from there, then check again.`,
  };
}

export function TestConnectionButton({ integration }) {
  const clock = useClock();
  const confirm = useConfirm();
  const runWithErrorDialog = useRunWithErrorDialog();
  const { refetch } = useIntegrations();
  const { checkConnection } = useIntegrationActions();

  function showResult(result) {
    confirm({ ...result, confirmLabel: 'OK', cancelLabel: null });
  }

  function testConnection() {
    return runWithErrorDialog('Could not run the test', async () => {
      showResult(describeCheck(await checkConnection(integration.id), integration));
    });
  }

  function checkLastCall() {
    return runWithErrorDialog('Could not check', async () => {
      const { data } = await refetch({ throwOnError: true });
      const latest = data.items.find(({ id }) => id === integration.id);
      if (latest) showResult(describeLastCall(latest, clock.now()));
    });
  }

  if (!integration.url)
    return <Button label="Check for calls" icon="refresh" onPress={checkLastCall} />;
  return <Button label="Test connection" icon="connection" onPress={testConnection} />;
}
