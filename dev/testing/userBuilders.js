import { createId } from '../../src/utils/ids';
import { toIsoString } from '../../src/utils/time';
import { NOW, TIME_ZONE } from './builders';

/** Builds a user as an admin sees one. It also serves as a row of the list. */
export function buildUserDetail(overrides) {
  return {
    id: createId(),
    role: 'driver',
    status: 'active',
    name: 'Sam Ricci',
    email: 'sam@example.com',
    invitation: null,
    mailProblem: null,
    phone: null,
    licenceNo: null,
    licenceExpiry: null,
    baseTimeZone: null,
    timeZone: TIME_ZONE,
    lastSyncedAt: null,
    createdAt: toIsoString(NOW),
    isLastAdmin: false,
    shifts: [],
    shiftCount: 0,
    ...overrides,
  };
}

export function buildUserShift(overrides) {
  return {
    id: createId(),
    status: 'active',
    startsAt: toIsoString(NOW),
    regos: ['XB18RD'],
    ...overrides,
  };
}
