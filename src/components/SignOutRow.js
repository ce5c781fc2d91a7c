import { useAuth } from '../context/AuthContext';
import { useRunWithErrorDialog } from '../hooks/useErrorDialog';
import { useSyncStatus } from '../hooks/useOutbox';
import { formatCount } from '../utils/format';
import { ListRow, useConfirm } from './ui';

function describeSignOut({ unsentCount, failedCount }) {
  if (unsentCount === 0) return 'You will need a signal to sign in again.';
  const summary = `You have ${formatCount(unsentCount, 'unsent record')} on this phone.`;
  return failedCount > 0
    ? `${summary} Anything not accepted stays here until you sign in again. The rest sends in your name.`
    : `${summary} Haulbook keeps sending in your name when there is a signal.`;
}

export function SignOutRow() {
  const { signOut } = useAuth();
  const { unsentItems, failedCount } = useSyncStatus();
  const confirm = useConfirm();
  const runWithErrorDialog = useRunWithErrorDialog();

  async function handlePress() {
    const isConfirmed = await confirm({
      icon: 'logout',
      tone: unsentItems.length > 0 ? 'warning' : 'primary',
      title: 'Sign out?',
      message: describeSignOut({ unsentCount: unsentItems.length, failedCount }),
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await runWithErrorDialog('Could not sign out', signOut);
  }

  return <ListRow icon="logout" tone="danger" title="Sign out" onPress={handlePress} />;
}
