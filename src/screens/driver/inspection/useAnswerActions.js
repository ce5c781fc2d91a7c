import { useCallback } from 'react';
import { useConfirm } from '../../../components/ui';
import { setAnswer, setRepairReview } from '../../../domain/inspectionDraft';
import { OPEN_FAULT_NAME, useDraftAccess } from '../../../hooks/useInspectionDraft';
import { useSetLocalValue } from '../../../hooks/useLocalValue';

/** Returns the handlers for one vehicle's questions. They are stable across answers. */
export function useAnswerActions(sectionIndex) {
  const confirm = useConfirm();
  const { setDraft } = useDraftAccess();
  const setOpenFault = useSetLocalValue(OPEN_FAULT_NAME);

  const answerItem = useCallback(
    async ({ code, result, answer }) => {
      if (result === 'defect') {
        const { severity = null, note = '', photos = [] } = answer ?? {};
        return setOpenFault({ sectionIndex, code, severity, note, photos });
      }
      const isConfirmed =
        answer?.result !== 'defect' ||
        (await confirm({
          icon: 'delete-outline',
          tone: 'danger',
          title: 'Remove this defect?',
          message: 'Its note and photos will be removed too.',
          confirmLabel: 'Remove',
          cancelLabel: 'Keep it',
        }));
      if (isConfirmed)
        await setDraft((current) => setAnswer(current, { sectionIndex, code, answer: { result } }));
    },
    [confirm, sectionIndex, setDraft, setOpenFault],
  );

  const repeatDefect = useCallback(
    ({ itemCode, severity, note }) =>
      setOpenFault({ sectionIndex, code: itemCode, severity, note, photos: [] }),
    [sectionIndex, setOpenFault],
  );

  const reviewRepair = useCallback(
    ({ defectId, outcome, previousReview }) => {
      if (outcome === 'disputed') {
        return setOpenFault({ sectionIndex, defectId, note: previousReview?.note ?? '' });
      }
      const review = { outcome, note: null };
      return setDraft((current) => setRepairReview(current, { sectionIndex, defectId, review }));
    },
    [sectionIndex, setDraft, setOpenFault],
  );

  return { answerItem, repeatDefect, reviewRepair };
}
