import { useCallback } from 'react';
import { useConfirm } from '../../../components/ui';
import { setAnswer, setRepairReview } from '../../../domain/inspectionDraft';
import { OPEN_FAULT_NAME, useInspectionDraft } from '../../../hooks/useInspectionDraft';
import { useSetLocalValue } from '../../../hooks/useLocalValue';

/** Returns the handlers for one vehicle's questions. answerItem is stable across answers. */
export function useAnswerActions(sectionIndex) {
  const confirm = useConfirm();
  const [draft, setDraft] = useInspectionDraft();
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

  return {
    answerItem,

    repeatDefect({ itemCode, severity, note }) {
      return setOpenFault({ sectionIndex, code: itemCode, severity, note, photos: [] });
    },

    reviewRepair({ id: defectId }, outcome) {
      if (outcome === 'disputed') {
        const note = draft.sections[sectionIndex].repairReviews[defectId]?.note ?? '';
        return setOpenFault({ sectionIndex, defectId, note });
      }
      const review = { outcome, note: null };
      return setDraft((current) => setRepairReview(current, { sectionIndex, defectId, review }));
    },
  };
}
