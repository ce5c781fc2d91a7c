import { useAccount, useUser } from '../context/AccountContext';
import { useDevice } from '../context/DeviceContext';
import { buildWalkAround, listPhotoIds } from '../domain/inspection';
import { createDraft } from '../domain/inspectionDraft';
import { joinDetails } from '../utils/format';
import { INSPECTION_KIND_LABELS } from '../utils/labels';
import { useClock } from './useClock';
import { useActivityActions } from './useDiaryActions';
import { useHasWriteFailed, useSetLocalValue } from './useLocalValue';
import { useStore } from './useStore';

const DRAFT_NAME = 'inspection-draft';
export const OPEN_FAULT_NAME = 'inspection-open-fault';

function readDraft({ localValues, outbox }) {
  const draft = localValues.getState()[DRAFT_NAME] ?? null;
  // The app can be killed between storing the signed record and removing its draft.
  return draft && outbox.getState().items.some(({ id }) => id === draft.id) ? null : draft;
}

/** Re-renders only when selector's result changes, which must not be a new object. */
export function useDraftSelector(selector) {
  const account = useAccount();
  const selectValue = () => selector(readDraft(account));
  useStore(account.outbox, selectValue);
  return useStore(account.localValues, selectValue);
}

/** Returns the unsigned walk-around, or null, and its setter. Every answer re-renders the caller. */
export function useInspectionDraft() {
  return [useDraftSelector((draft) => draft), useSetLocalValue(DRAFT_NAME)];
}

export function useHasDraftWriteFailed() {
  return useHasWriteFailed(DRAFT_NAME);
}

/** Returns a getter and the setter of the draft, for handlers, without subscribing to it. */
export function useDraftAccess() {
  const account = useAccount();
  return { getDraft: () => readDraft(account), setDraft: useSetLocalValue(DRAFT_NAME) };
}

export function useInspectionActions() {
  const user = useUser();
  const clock = useClock();
  const { location } = useDevice();
  const { submit } = useAccount();
  const { recordInspectionTime } = useActivityActions();
  const setDraft = useSetLocalValue(DRAFT_NAME);
  const setOpenFault = useSetLocalValue(OPEN_FAULT_NAME);

  async function replaceDraft(draft) {
    await setOpenFault(null);
    await setDraft(draft);
  }

  return {
    discardDraft: () => replaceDraft(null),

    startDraft(options) {
      // Asking now leaves a recent fix on the phone for signing, which never waits for GPS.
      location.getCurrentPosition();
      return replaceDraft(createDraft({ ...options, now: clock.now() }));
    },

    async signDraft(draft) {
      const position = await location.getRecentPosition();
      const payload = buildWalkAround(draft, {
        signedAt: clock.now(),
        clockOffsetMs: clock.getOffsetMs(),
        position,
      });
      // The diary entries are stored first, so that a kill cannot leave the inspection without them.
      await recordInspectionTime({
        startedAt: draft.startedAt,
        vehicle: draft.sections[0].vehicle,
        odometerKm: payload.odometerKm,
        position,
      });
      await submit({
        table: 'inspections',
        payload,
        photoIds: listPhotoIds(payload),
        localData: {
          sections: draft.sections,
          driver: { id: user.id, name: user.name, licenceNo: user.licenceNo },
        },
        summary: {
          title: `${INSPECTION_KIND_LABELS[draft.kind]} inspection`,
          subtitle: joinDetails(...draft.sections.map((section) => section.vehicle.rego)),
          icon: 'clipboard-check-outline',
        },
      });
      await replaceDraft(null);
    },
  };
}
