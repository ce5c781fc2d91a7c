import { ENTRY_DEFAULTS } from '../../src/domain/diary/pendingItems';
import { createId } from '../../src/utils/ids';
import { toIsoString } from '../../src/utils/time';
import { buildUser } from './builders';

/** start, end and recordedAt accept epoch milliseconds or ISO 8601. */
export function buildDiaryEntry({ start, end = null, recordedAt = start, ...overrides }) {
  return {
    ...ENTRY_DEFAULTS,
    id: createId(),
    activity: 'work',
    start: toIsoString(start),
    end: end === null ? null : toIsoString(end),
    recordedAt: toIsoString(recordedAt),
    ...overrides,
  };
}

export function buildDiaryConfirmation({ date, confirmedAt }) {
  const stroke = [
    [20, 80],
    [120, 20],
    [220, 80],
  ];
  const signature = { width: 300, height: 100, strokes: [stroke] };
  return { id: createId(), date, signature, confirmedAt: toIsoString(confirmedAt) };
}

export function buildDiary({ user = buildUser(), ...overrides } = {}) {
  const { id, name, licenceNo, timeZone } = user;
  return {
    driver: { id, name, licenceNo, timeZone, lastSyncedAt: null },
    entries: [],
    confirmations: [],
    hasEarlierEntries: false,
    ...overrides,
  };
}
