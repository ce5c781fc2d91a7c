import { OTHER_ITEM } from './defect';
import { listLocalSummaries } from './inspection';
import { listFaults } from './inspectionDraft';
import { isOutOfService } from './vehicle';

function updateById(records, id, getChanges) {
  return records.map((record) =>
    record.id === id ? { ...record, ...getChanges(record) } : record,
  );
}

function upsertById(records, record) {
  return [record, ...records.filter(({ id }) => id !== record.id)];
}

// The server stores a start under a new id when its planned shift was cancelled or reassigned.
function findShift(overview, shiftId) {
  return overview.shifts.find((shift) => [shift.id, shift.requestedShiftId].includes(shiftId));
}

function recordOdometer(overview, vehicleId, readingKm) {
  if (readingKm === null) return overview;
  const vehicles = updateById(overview.vehicles, vehicleId, ({ odometerKm }) => ({
    odometerKm: Math.max(odometerKm, readingKm),
  }));
  return { ...overview, vehicles };
}

function setVehicleUse(overview, { vehicleId, trailerIds }, status) {
  const vehicleIds = [vehicleId, ...trailerIds];
  const vehicles = overview.vehicles.map((vehicle) =>
    vehicleIds.includes(vehicle.id) && !isOutOfService(vehicle) ? { ...vehicle, status } : vehicle,
  );
  return { ...overview, vehicles };
}

function recordDefect(
  overview,
  { id, vehicleId, itemCode, itemLabel, severity, note, reportedAt },
) {
  const knownDefect = overview.defects.find(
    (defect) =>
      defect.id === id ||
      (itemCode !== OTHER_ITEM.code &&
        defect.vehicleId === vehicleId &&
        defect.itemCode === itemCode),
  );
  const defect = {
    id: knownDefect?.id ?? id,
    vehicleId,
    itemCode,
    itemLabel,
    severity: knownDefect?.severity === 'major' ? 'major' : severity,
    status: 'open',
    note,
    reportedAt,
  };
  const vehicles =
    defect.severity === 'major'
      ? updateById(overview.vehicles, vehicleId, () => ({ status: 'out_of_service' }))
      : overview.vehicles;
  return { ...overview, vehicles, defects: upsertById(overview.defects, defect) };
}

function applyFaults(overview, section, signedAt) {
  const isConfirmed = (defect) =>
    section.repairReviews[defect.id]?.outcome === 'confirmed' &&
    section.repairs.some(
      ({ id, repairedAt }) => id === defect.id && repairedAt === defect.repairedAt,
    );
  let result = { ...overview, defects: overview.defects.filter((defect) => !isConfirmed(defect)) };
  for (const { key, code, label, severity, note } of listFaults(section)) {
    result = recordDefect(result, {
      id: key === code ? `${section.inspectionId}/${code}` : key,
      vehicleId: section.vehicle.id,
      itemCode: code,
      itemLabel: label,
      severity,
      note,
      reportedAt: signedAt,
    });
  }
  return result;
}

function applyWalkAround(overview, item) {
  let result = overview;
  for (const section of item.localData.sections) {
    result = applyFaults(result, section, item.payload.signedAt);
  }
  // A refused inspection cannot open the pre-trip gate, but its defects still apply.
  if (item.status === 'failed') return result;

  for (const summary of listLocalSummaries(item)) {
    result = recordOdometer(result, summary.vehicle.id, summary.odometerKm);
    result = { ...result, inspections: upsertById(result.inspections, summary) };
  }
  return result;
}

function applyDefectReport(overview, { payload, localData }) {
  return recordDefect(overview, { ...payload, itemLabel: localData.itemLabel });
}

function applyShiftStart(overview, { payload, status }) {
  const { shiftId, startedAt, vehicleId, trailerIds, odometerKm } = payload;
  const knownShift = findShift(overview, shiftId);
  if (status === 'failed' || knownShift?.startedAt) return overview;
  const shift = {
    plannedStart: null,
    plannedEnd: null,
    ...knownShift,
    id: shiftId,
    status: 'active',
    startedAt,
    vehicleId,
    trailerIds,
    startOdometerKm: odometerKm,
  };
  const result = { ...overview, shifts: upsertById(overview.shifts, shift) };
  return setVehicleUse(result, payload, 'in_use');
}

function applyVehicleSwap(overview, { payload, status }) {
  const { shiftId, vehicleId, trailerIds, odometerKm, endOdometerKm } = payload;
  const shift = findShift(overview, shiftId);
  if (status === 'failed' || shift?.status !== 'active') return overview;
  const startOdometerKm = vehicleId === shift.vehicleId ? shift.startOdometerKm : odometerKm;
  const shifts = upsertById(overview.shifts, { ...shift, vehicleId, trailerIds, startOdometerKm });
  const released = setVehicleUse({ ...overview, shifts }, shift, 'available');
  return setVehicleUse(recordOdometer(released, shift.vehicleId, endOdometerKm), payload, 'in_use');
}

function applyShiftClose(overview, { payload, status }) {
  const { shiftId, closedAt, odometerKm } = payload;
  const shift = findShift(overview, shiftId);
  if (status === 'failed' || shift?.status !== 'active') return overview;
  const closedShift = { ...shift, status: 'closed', closedAt, endOdometerKm: odometerKm };
  const result = { ...overview, shifts: upsertById(overview.shifts, closedShift) };
  return setVehicleUse(recordOdometer(result, shift.vehicleId, odometerKm), shift, 'available');
}

const APPLY_BY_TABLE = {
  inspections: applyWalkAround,
  defect_reports: applyDefectReport,
  shift_starts: applyShiftStart,
  vehicle_swaps: applyVehicleSwap,
  shift_closes: applyShiftClose,
};

/** Returns the driver's overview as it will be once the server has the outbox items. */
export function applyItemsToOverview(overview, items) {
  return items
    .filter((item) => item.table in APPLY_BY_TABLE)
    .reduce((result, item) => APPLY_BY_TABLE[item.table](result, item), overview);
}
