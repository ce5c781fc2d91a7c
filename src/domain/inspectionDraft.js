import { createId } from '../utils/ids';
import { HOUR_MS } from '../utils/time';
import { isAwaitingConfirmation, isUnresolved } from './defect';

/**
 * An unsigned walk-around. It copies what it needs from the overview, so a refetch cannot change
 * the questions under the driver's thumb.
 *
 * @typedef {object} InspectionDraft
 * @property {string} id
 * @property {'pre' | 'post'} kind
 * @property {string | null} shiftId
 * @property {number} startedAt Epoch milliseconds.
 * @property {number | null} odometerKm
 * @property {object | null} signature
 * @property {number} activeIndex The section on screen.
 * @property {DraftSection[]} sections One per vehicle, front to back.
 *
 * @typedef {object} DraftSection
 * @property {string} inspectionId
 * @property {object} vehicle
 * @property {object} checklist
 * @property {object[]} knownDefects
 * @property {object[]} repairs Repairs that this driver must confirm or dispute.
 * @property {Record<string, {result: string, severity?: string, note?: string, photos?: object[]}>} answers By item code.
 * @property {Record<string, {outcome: 'confirmed' | 'disputed', note: string | null}>} repairReviews By defect id.
 */

const MAX_DRAFT_AGE_MS = 3 * HOUR_MS;

/** @returns {InspectionDraft} */
export function createDraft({ kind, shiftId, vehicles, overview, odometerKm, now }) {
  const sections = vehicles.map((vehicle) => {
    const defects = overview.defects.filter((defect) => defect.vehicleId === vehicle.id);
    return {
      inspectionId: createId(),
      vehicle,
      checklist: overview.checklists.find((checklist) => checklist.vehicleType === vehicle.type),
      knownDefects: defects.filter(isUnresolved),
      repairs: kind === 'pre' ? defects.filter(isAwaitingConfirmation) : [],
      answers: {},
      repairReviews: {},
    };
  });
  return {
    id: createId(),
    kind,
    shiftId,
    startedAt: now,
    odometerKm,
    signature: null,
    activeIndex: 0,
    sections,
  };
}

// A signature attests to the answers that it was drawn over, so any change removes it.
function updateSection(draft, sectionIndex, getChanges) {
  const sections = draft.sections.map((section, index) =>
    index === sectionIndex ? { ...section, ...getChanges(section) } : section,
  );
  return { ...draft, sections, signature: null };
}

export function setAnswer(draft, { sectionIndex, code, answer }) {
  return updateSection(draft, sectionIndex, ({ answers }) => ({
    answers: { ...answers, [code]: answer },
  }));
}

export function setRepairReview(draft, { sectionIndex, defectId, review }) {
  return updateSection(draft, sectionIndex, ({ repairReviews }) => ({
    repairReviews: { ...repairReviews, [defectId]: review },
  }));
}

export function findNextItem(section) {
  return section.checklist.items.find((item) => !section.answers[item.code]);
}

export function getProgress(section) {
  return {
    answeredCount: Object.keys(section.answers).length + Object.keys(section.repairReviews).length,
    totalCount: section.checklist.items.length + section.repairs.length,
  };
}

export function countResults(section, result) {
  return Object.values(section.answers).filter((answer) => answer.result === result).length;
}

export function isEveryItemSkipped(section) {
  return countResults(section, 'na') === section.checklist.items.length;
}

/** Returns the section's reported defects and disputed repairs. */
export function listFaults(section) {
  const reported = section.checklist.items
    .filter((item) => section.answers[item.code]?.result === 'defect')
    .map((item) => ({
      key: item.code,
      code: item.code,
      label: item.label,
      ...section.answers[item.code],
    }));
  const disputed = section.repairs
    .filter((repair) => section.repairReviews[repair.id]?.outcome === 'disputed')
    .map((repair) => ({
      key: repair.id,
      defectId: repair.id,
      code: repair.itemCode,
      label: repair.itemLabel,
      severity: repair.severity,
      note: section.repairReviews[repair.id].note,
      photos: [],
    }));
  return [...reported, ...disputed];
}

/** @returns {'clear' | 'minor' | 'major'} */
export function getSectionResult(section) {
  const faults = listFaults(section);
  if (faults.length === 0) return 'clear';
  return faults.some((fault) => fault.severity === 'major') ? 'major' : 'minor';
}

export function isDraftStale(draft, now) {
  return now - draft.startedAt > MAX_DRAFT_AGE_MS;
}

/** Restarts a stale draft: old passes prove nothing now, but its defects and photos are kept. */
export function restartDraft(draft, now) {
  const keepEntries = (record, isKept) =>
    Object.fromEntries(Object.entries(record).filter(([, value]) => isKept(value)));
  const sections = draft.sections.map((section) => ({
    ...section,
    answers: keepEntries(section.answers, ({ result }) => result === 'defect'),
    repairReviews: keepEntries(section.repairReviews, ({ outcome }) => outcome === 'disputed'),
  }));
  return { ...draft, sections, startedAt: now, signature: null, activeIndex: 0 };
}

/** Returns whether the draft is the inspection that would be started with these values. */
export function isDraftFor(draft, { kind, shiftId, vehicles }) {
  return (
    draft.kind === kind &&
    draft.shiftId === shiftId &&
    draft.sections.length === vehicles.length &&
    draft.sections.every((section, index) => section.vehicle.id === vehicles[index].id)
  );
}
