import { useConfirm } from '../components/ui';
import { getErrorMessage } from '../utils/errorMessages';

/**
 * Returns a function that runs an action, shows a dialog titled failureTitle if it rejects, and
 * resolves to whether it succeeded.
 */
export function useRunWithErrorDialog() {
  const confirm = useConfirm();

  return async (failureTitle, action) => {
    try {
      await action();
      return true;
    } catch (error) {
      if (!error.code) console.warn(error);
      confirm({
        title: failureTitle,
        message: getErrorMessage(error),
        icon: 'alert-circle-outline',
        tone: 'danger',
        confirmLabel: 'OK',
        cancelLabel: null,
      });
      return false;
    }
  };
}
