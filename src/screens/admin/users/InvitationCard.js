import { Button, Card, ListRow, Stack } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useUserActions } from '../../../hooks/useUsers';
import { formatDateTime } from '../../../utils/format';

function describeInvitation({ invitation, mailProblem }, timeZone) {
  const expiry = formatDateTime(invitation.expiresAt, timeZone);
  if (invitation.status === 'sent') {
    return {
      icon: 'email-check-outline',
      title: 'One-time password sent',
      subtitle: `They have until ${expiry} to sign in and choose their own.`,
    };
  }
  if (invitation.status === 'expired') {
    return {
      icon: 'email-alert-outline',
      tone: 'warning',
      title: 'One-time password expired',
      subtitle: `It stopped working on ${expiry}.`,
    };
  }
  return {
    icon: 'email-fast-outline',
    title: mailProblem ? 'One-time password not sent yet' : 'Sending their one-time password',
    subtitle: mailProblem ? 'They cannot sign in until it arrives.' : 'It takes a few seconds.',
  };
}

export function InvitationCard({ user }) {
  const { timeZone } = useUser();
  const { toast } = useDevice();
  const { resendInvitation } = useUserActions();
  const runWithErrorDialog = useRunWithErrorDialog();

  function handleResend() {
    return runWithErrorDialog('Could not resend', async () => {
      await resendInvitation(user.id);
      toast.show('New password on its way. The earlier one no longer works.');
    });
  }

  return (
    <Card>
      <Stack>
        <ListRow isPadded={false} {...describeInvitation(user, timeZone)} />
        <Button
          size="small"
          variant={user.invitation.status === 'expired' ? 'primary' : 'secondary'}
          label="Resend password"
          onPress={handleResend}
        />
      </Stack>
    </Card>
  );
}
