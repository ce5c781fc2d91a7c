import { createId } from '../../src/utils/ids';
import { buildChecklist, buildUser, TIME_ZONE } from './builders';
import { press, renderApp } from './renderApp';

export function buildChecklistDetail(overrides) {
  const createdAt = '2027-02-01T09:00:00+11:00';
  return buildChecklist({ createdAt, requiredCodes: ['brakes'], ...overrides });
}

export function buildOperator(overrides) {
  return {
    name: 'Southern Freight',
    timezone: TIME_ZONE,
    officePhone: null,
    depotAddress: null,
    depotLat: null,
    depotLng: null,
    ...overrides,
  };
}

export function buildSetupProgress(overrides) {
  return {
    hasVehicle: false,
    hasPoweredVehicle: false,
    hasDriver: false,
    hasSignedInDriver: false,
    hasOfficePhone: false,
    hasInspection: false,
    ...overrides,
  };
}

export function buildAuditEntry(overrides) {
  return {
    id: createId(),
    actor: { id: createId(), name: 'Grace Kelleher' },
    action: 'user.role_changed',
    subjectTable: 'users',
    subjectId: createId(),
    subjectLabel: 'Tom Walker',
    details: { fromRole: 'driver', toRole: 'manager' },
    occurredAt: '2027-03-01T05:19:00+11:00',
    ...overrides,
  };
}

/** Renders the app as an admin and opens the row of the Admin screen that matches rowName. */
export async function renderAdminScreen(rowName, routes) {
  const app = await renderApp({ user: buildUser({ role: 'admin' }), routes });
  await press(/^More/, 'tab');
  await press('Admin');
  await press(rowName);
  return app;
}
