import { useAccount } from '../context/AccountContext';
import { useSetLocalValue } from './useLocalValue';
import { useOutboxItems } from './useOutbox';
import { useRecordDraft } from './useRecordDraft';
import { useStore } from './useStore';

const DRAFT_NAME_PREFIX = 'stop-draft/';

const getDraftName = ({ kind, stop }) => `${DRAFT_NAME_PREFIX}${stop.id}/${kind}`;

/**
 * A useRecordDraft for one form at one stop. Each edit stores the stop as the driver saw it, so the
 * draft can still be submitted after the office changes or removes the stop.
 *
 * @param {'pod' | 'loadSheet' | 'failure'} kind
 */
export function useStopDraft({ kind, stop, initialValues }) {
  const name = getDraftName({ kind, stop });
  const { draft, updateDraft, clearDraft } = useRecordDraft(name, { ...initialValues, kind, stop });
  return {
    draft,
    clearDraft,
    updateDraft: (getChanges) => updateDraft((current) => ({ ...getChanges(current), stop })),
  };
}

export function useClearStopDraft({ kind, stop }) {
  const setDraft = useSetLocalValue(getDraftName({ kind, stop }));
  return () => setDraft(null);
}

/** Returns every unsubmitted draft, each with its `kind` and `stop`. */
export function useStopDrafts() {
  const values = useStore(useAccount().localValues);
  const items = useOutboxItems();
  return Object.entries(values)
    .filter(([name, draft]) => name.startsWith(DRAFT_NAME_PREFIX) && draft !== null)
    .map(([, draft]) => draft)
    .filter((draft) => !items.some(({ id }) => id === draft.id));
}
