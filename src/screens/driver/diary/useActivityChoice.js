import { useState } from 'react';
import { useConfirm } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useActivityActions, useOpenEntry } from '../../../hooks/useDiaryActions';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { ACTIVITY_ICONS } from '../../../utils/diaryLabels';
import { formatMinutes, formatTime } from '../../../utils/format';
import { OdometerSheet } from './OdometerSheet';

/** Changes the diary's activity, with its prompts. The caller renders odometerSheet. */
export function useActivityChoice() {
  const { timeZone } = useUser();
  const currentActivity = useOpenEntry()?.activity;
  const { changeActivity, findNearRestThreshold } = useActivityActions();
  const confirm = useConfirm();
  const runWithErrorDialog = useRunWithErrorDialog();
  const [odometerRequest, setOdometerRequest] = useState(null);

  function confirmEndOfRest() {
    const threshold = findNearRestThreshold();
    if (!threshold) return true;
    const { minutesRemaining, restMinutes, reachedAt } = threshold;
    return confirm({
      icon: ACTIVITY_ICONS.rest,
      tone: 'danger',
      title: `Rest ${formatMinutes(minutesRemaining)} more?`,
      message: `This rest counts as ${formatMinutes(restMinutes)} at ${formatTime(reachedAt, timeZone)}. If you end it now, it falls short.`,
      confirmLabel: 'End rest anyway',
      cancelLabel: 'Keep resting',
    });
  }

  async function selectActivity(activity) {
    if (activity === currentActivity) return;
    if (currentActivity === 'rest' && !(await confirmEndOfRest())) return;
    await runWithErrorDialog('Could not save this change', async () => {
      const { entryId, vehicle } = await changeActivity(activity);
      if (vehicle && currentActivity === 'drive')
        setOdometerRequest({ entryId, vehicle, activity });
    });
  }

  const odometerSheet = odometerRequest && (
    <OdometerSheet {...odometerRequest} onClose={() => setOdometerRequest(null)} />
  );
  return { currentActivity, selectActivity, odometerSheet };
}
