import { toIsoString } from '../utils/time';
import { getSectionResult, listFaults } from './inspectionDraft';
import { isPowered } from './vehicle';

function buildItem(section, code) {
  const { result, severity = null, note = null, photos = [] } = section.answers[code];
  return { code, result, severity, note, photos };
}

function buildRepairReview(section, repair) {
  return {
    defectId: repair.id,
    repairedAt: repair.repairedAt,
    ...section.repairReviews[repair.id],
  };
}

/** Returns the body of POST /inspections for a completed and signed draft. */
export function buildWalkAround(draft, { signedAt, clockOffsetMs, position }) {
  return {
    id: draft.id,
    kind: draft.kind,
    shiftId: draft.shiftId,
    // The clock offset can be measured again during the walk-around, which may move time backwards.
    startedAt: toIsoString(Math.min(draft.startedAt, signedAt)),
    signedAt: toIsoString(signedAt),
    clockOffsetMs,
    odometerKm: draft.odometerKm,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    fitToDrive: draft.kind === 'pre',
    signature: draft.signature,
    inspections: draft.sections.map((section) => ({
      id: section.inspectionId,
      vehicleId: section.vehicle.id,
      checklistId: section.checklist.id,
      items: section.checklist.items.map((item) => buildItem(section, item.code)),
      repairReviews: section.repairs.map((repair) => buildRepairReview(section, repair)),
    })),
  };
}

export function listPhotoIds(walkAround) {
  return walkAround.inspections
    .flatMap((inspection) => inspection.items)
    .flatMap((item) => item.photos.map((photo) => photo.id));
}

function buildSummary(item, section) {
  const { id, kind, shiftId, startedAt, signedAt, odometerKm } = item.payload;
  const result = getSectionResult(section);
  return {
    id: section.inspectionId,
    walkAroundId: id,
    kind,
    shiftId,
    vehicle: section.vehicle,
    driver: item.localData.driver,
    odometerKm: isPowered(section.vehicle) ? odometerKm : null,
    startedAt,
    signedAt,
    result,
    majorDefect: result === 'major',
    defectCount: listFaults(section).length,
    flags: [],
  };
}

/** Returns an `inspections` outbox item as the summaries that the server will give for it. */
export function listLocalSummaries(item) {
  return item.localData.sections.map((section) => buildSummary(item, section));
}

/** Returns an inspection signed on this phone in the shape of GET /inspections/{id}, or null. */
export function findLocalInspection(items, inspectionId) {
  const hasId = (section) => section.inspectionId === inspectionId;
  const item = items.find(
    ({ table, localData }) => table === 'inspections' && localData.sections.some(hasId),
  );
  if (!item) return null;

  const section = item.localData.sections.find(hasId);
  const { signature, fitToDrive, lat, lng } = item.payload;
  const toPhoto = (photo) => ({
    ...photo,
    isUploaded: item.photos.some(({ id, status }) => id === photo.id && status === 'sent'),
  });
  return {
    ...buildSummary(item, section),
    items: section.checklist.items.map(({ code, label, guidance }) => {
      const answer = buildItem(section, code);
      return { ...answer, label, guidance, photos: answer.photos.map(toPhoto), defectId: null };
    }),
    repairReviews: section.repairs.map((repair) => ({
      ...buildRepairReview(section, repair),
      itemLabel: repair.itemLabel,
    })),
    signature,
    fitToDrive,
    lat,
    lng,
    receivedAt: null,
    contentHash: null,
    checklistVersion: section.checklist.version,
    driverLicenceNo: item.localData.driver.licenceNo,
    otherInspections: listLocalSummaries(item).filter(({ id }) => id !== inspectionId),
  };
}
