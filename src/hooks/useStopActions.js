import { useAccount, useUser } from '../context/AccountContext';
import { useDevice } from '../context/DeviceContext';
import { createId } from '../utils/ids';
import { toIsoString } from '../utils/time';
import { useClock } from './useClock';

const toPhotoReference = ({ id, sha256, source }) => ({ id, sha256, source });

/** Returns functions that queue a driver's records at a stop. Each rejects if storage refuses it. */
export function useStopActions() {
  const clock = useClock();
  const user = useUser();
  const { location } = useDevice();
  const { outbox, submit } = useAccount();

  const getTimestamp = () => toIsoString(clock.now());

  /** An updated load sheet repeats photos that an earlier version uploads, from any phone. */
  function listNewPhotoIds(photos = []) {
    const queuedIds = outbox.getState().items.flatMap((item) => item.photos.map(({ id }) => id));
    return photos
      .filter(({ id, isDeclared }) => !isDeclared && !queuedIds.includes(id))
      .map(({ id }) => id);
  }

  function submitRecord(stop, { table, title, icon, payload, photos }) {
    return submit({
      table,
      payload: {
        ...payload,
        stopId: stop.id,
        ...(photos && { photos: photos.map(toPhotoReference) }),
      },
      photoIds: listNewPhotoIds(photos),
      // The copy of the stop keeps the record readable if the office removes the stop.
      localData: { stop, driverName: user.name },
      summary: { title, subtitle: stop.siteName, icon },
    });
  }

  return {
    markArrived: (stop) =>
      submitRecord(stop, {
        table: 'stop_arrivals',
        title: 'Arrival',
        icon: 'map-marker-check-outline',
        payload: { id: createId(), arrivedAt: getTimestamp() },
      }),

    markFailed: (stop, { id, reason }) =>
      submitRecord(stop, {
        table: 'stop_failures',
        title: 'Failed delivery',
        icon: 'package-variant-closed-remove',
        payload: { id, reason, failedAt: getTimestamp() },
      }),

    submitLoadSheet: (stop, { id, consignmentNo, items, weightKg, photos }) =>
      submitRecord(stop, {
        table: 'load_sheets',
        title: 'Load sheet',
        icon: 'package-variant-closed',
        payload: { id, consignmentNo, items, weightKg, capturedAt: getTimestamp() },
        photos,
      }),

    async submitPod(stop, proof) {
      const { id, photos, receiverName = null, signature = null, unavailableReason = null } = proof;
      const capturedAt = getTimestamp();
      const position = await location.getRecentPosition();
      await submitRecord(stop, {
        table: 'pods',
        title: 'Proof of delivery',
        icon: 'draw-pen',
        payload: {
          id,
          stopRevision: stop.revision,
          capturedAt,
          receiverName,
          signature,
          unavailableReason,
          lat: position?.lat ?? null,
          lng: position?.lng ?? null,
        },
        photos,
      });
    },
  };
}
