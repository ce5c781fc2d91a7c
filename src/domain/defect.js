export const OTHER_ITEM = { code: 'other', label: 'Something else', commonFaults: [] };

export function isUnresolved(defect) {
  return defect.status === 'open' || defect.status === 'deferred';
}

export function isAwaitingConfirmation(defect) {
  return defect.status === 'repaired' || defect.status === 'no_repair_needed';
}
