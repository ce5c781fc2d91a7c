export const OTHER_ITEM = { code: 'other', label: 'Something else', commonFaults: [] };

export function isUnresolved(defect) {
  return defect.status === 'open' || defect.status === 'deferred';
}

export function isAwaitingConfirmation(defect) {
  return defect.status === 'repaired' || defect.status === 'no_repair_needed';
}

/** Adds a common fault to a note, or removes it if the note already holds it. */
export function toggleFault(note, fault) {
  const parts = note.split(', ').filter((part) => part.trim() !== '');
  const toggled = parts.includes(fault)
    ? parts.filter((part) => part !== fault)
    : [...parts, fault];
  return toggled.join(', ');
}

export function hasFault(note, fault) {
  return note.split(', ').includes(fault);
}
