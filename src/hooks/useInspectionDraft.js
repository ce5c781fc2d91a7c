import { useAccount, useUser } from '../context/AccountContext';
import { useDevice } from '../context/DeviceContext';
import { buildWalkAround, listPhotoIds } from '../domain/inspection';
import { createDraft } from '../domain/inspectionDraft';
import { joinDetails } from '../utils/format';
import { INSPECTION_KIND_LABELS } from '../utils/labels';
import { useClock } from './useClock';
import { useActivityActions } from './useDiaryActions';
import { useLocalValue, useSetLocalValue } from './useLocalValue';
import { useOutboxItem } from './useOutbox';

const DRAFT_NAME = 'inspection-draft';
export const OPEN_FAULT_NAME = 'inspection-open-fault';

/** Returns the unsigned walk-around, or null, and its setter. */
export function useInspectionDraft() {
  const [draft, setDraft] = useLocalValue(DRAFT_NAME);
  // The app can be killed between storing the signed record and removing its draft.
  const isSigned = Boolean(useOutboxItem(draft?.id));
  return [isSigned ? null : draft, setDraft];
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
