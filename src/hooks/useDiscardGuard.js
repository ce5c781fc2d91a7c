import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useConfirm } from '../components/ui';

/** Returns a function that resolves to whether the user agrees to lose unsaved input. */
export function useConfirmDiscard() {
  const confirm = useConfirm();
  return (signal) =>
    confirm({
      signal,
      icon: 'delete-outline',
      tone: 'danger',
      title: 'Discard these changes?',
      message: 'What you entered will not be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
}

/** Returns a Sheet's onClose, which asks first while isDirty. */
export function useGuardedClose(isDirty, onClose) {
  const confirmDiscard = useConfirmDiscard();
  return async function requestClose() {
    if (!isDirty || (await confirmDiscard())) await onClose();
  };
}

/** Asks before leaving a screen while isDirty. Call the returned function after saving, then navigate. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  // Saving aborts the guard, which also closes a question that was asked during a slow save.
  const [guardController] = useState(() => new AbortController());

  usePreventRemove(isDirty, async ({ data }) => {
    const { signal } = guardController;
    if (signal.aborted || (await confirmDiscard(signal))) navigation.dispatch(data.action);
  });

  return function markSaved() {
    guardController.abort();
  };
}
