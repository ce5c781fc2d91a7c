import { useAccount } from '../context/AccountContext';
import { useDevice } from '../context/DeviceContext';
import { joinDetails } from '../utils/format';
import { toIsoString } from '../utils/time';
import { useClock } from './useClock';
import { useRecordDraft } from './useRecordDraft';

const EMPTY_DRAFT = {
  vehicleId: null,
  itemCode: null,
  severity: null,
  note: '',
  photos: [],
  signature: null,
};

export function useDefectReportDraft(name = 'defect-report-draft') {
  return useRecordDraft(name, EMPTY_DRAFT);
}

/** Returns a function that queues a defect found outside an inspection. */
export function useSubmitDefectReport() {
  const clock = useClock();
  const { location } = useDevice();
  const { submit } = useAccount();

  return async ({ id, vehicle, item, severity, note, photos, signature = null }) => {
    const position = await location.getRecentPosition();
    await submit({
      table: 'defect_reports',
      payload: {
        id,
        vehicleId: vehicle.id,
        itemCode: item.code,
        severity,
        note,
        photos,
        reportedAt: toIsoString(clock.now()),
        lat: position?.lat ?? null,
        lng: position?.lng ?? null,
        signature,
      },
      photoIds: photos.map((photo) => photo.id),
      localData: { itemLabel: item.label, rego: vehicle.rego },
      summary: {
        title: 'Defect report',
        subtitle: joinDetails(vehicle.rego, item.label),
        icon: 'car-wrench',
      },
    });
  };
}
