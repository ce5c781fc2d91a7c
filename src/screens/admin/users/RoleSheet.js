import { useState } from 'react';
import { Banner, Button, Sheet } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useUserActions } from '../../../hooks/useUsers';
import { getErrorMessage } from '../../../utils/errorMessages';
import { DriverActivityCard } from './DriverActivityCard';
import { RoleOptions } from './RoleOptions';

export function RoleSheet({ user, isSelf, onClose }) {
  const [role, setRole] = useState(user.role);
  const { toast } = useDevice();
  const { changeUserRole } = useUserActions();
  const runWithErrorDialog = useRunWithErrorDialog();
  const isChanged = role !== user.role;
  const isOnShift = user.shifts.some(({ status }) => status === 'active');

  function saveRole() {
    return runWithErrorDialog('Could not change the role', async () => {
      await changeUserRole(user.id, role);
      toast.show('Role changed');
      onClose();
    });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Change role"
      subtitle={user.name}
      footer={<Button label="Save role" isDisabled={!isChanged || isOnShift} onPress={saveRole} />}
    >
      {isOnShift ? (
        <Banner tone="warning" message={getErrorMessage({ code: 'user_on_shift' })} />
      ) : null}
      <RoleOptions value={role} onChange={setRole} />
      {isChanged && isSelf ? (
        <Banner tone="warning" message="You lose Admin at once. Only an admin can give it back." />
      ) : null}
      {isChanged && user.role === 'driver' && !isOnShift ? (
        <>
          <Banner
            tone="warning"
            message="They lose the driver screens. Records still on their phone are accepted for 60 days."
          />
          <DriverActivityCard user={user} />
        </>
      ) : null}
    </Sheet>
  );
}
