import { Banner, Button, Sheet, Text } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useUserActions } from '../../../hooks/useUsers';
import { DriverActivityCard } from './DriverActivityCard';

export function DeactivationSheet({ user, isSelf, onClose }) {
  const { toast } = useDevice();
  const { deactivateUser } = useUserActions();
  const runWithErrorDialog = useRunWithErrorDialog();

  function handleDeactivate() {
    return runWithErrorDialog('Could not deactivate', async () => {
      await deactivateUser(user.id);
      toast.show(`${user.name} deactivated`);
      onClose();
    });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`Deactivate ${user.name}?`}
      footer={
        <>
          <Button variant="danger" label="Deactivate now" onPress={handleDeactivate} />
          <Button variant="text" label="Keep active" onPress={onClose} />
        </>
      }
    >
      <Text color="secondary">
        {isSelf
          ? 'You are signed out at once, and only another admin can let you back in.'
          : 'They are signed out at once. Their records are kept, and you can reactivate them later.'}
      </Text>
      {user.role === 'driver' ? (
        <>
          <Banner
            tone="warning"
            message={
              user.shiftCount > 0
                ? 'Records still on their phone cannot be sent afterwards, and their shifts stay on the roster.'
                : 'Records still on their phone cannot be sent afterwards.'
            }
          />
          <DriverActivityCard user={user} />
        </>
      ) : null}
    </Sheet>
  );
}
