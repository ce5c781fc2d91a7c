import { useAccount } from '../context/AccountContext';
import { createId } from '../utils/ids';
import { useHasWriteFailed, useLocalValue } from './useLocalValue';
import { useOutboxItem } from './useOutbox';

/**
 * Keeps the form values of a record that goes through the outbox. The draft gets the record's id at
 * its first change, so one left behind by a kill just after submitting is recognised and dropped.
 *
 * @returns {{draft: object, hasWriteFailed: boolean, updateDraft: (getChanges: (draft: object) => object) => Promise<boolean>, clearDraft: () => Promise<boolean>}}
 */
export function useRecordDraft(name, emptyDraft) {
  const { outbox } = useAccount();
  const [storedDraft, setStoredDraft] = useLocalValue(name);
  const hasWriteFailed = useHasWriteFailed(name);
  const isSubmitted = Boolean(useOutboxItem(storedDraft?.id));

  function updateDraft(getChanges) {
    return setStoredDraft((current) => {
      const isUsable = current && !outbox.getState().items.some(({ id }) => id === current.id);
      const draft = isUsable ? current : { ...emptyDraft, id: createId() };
      return { ...draft, ...getChanges(draft) };
    });
  }

  return {
    draft: storedDraft && !isSubmitted ? storedDraft : emptyDraft,
    hasWriteFailed,
    updateDraft,
    clearDraft: () => setStoredDraft(null),
  };
}
