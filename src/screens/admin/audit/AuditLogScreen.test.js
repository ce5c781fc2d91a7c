import { act, screen } from '@testing-library/react-native';
import { buildAuditEntry, renderAdminScreen } from '../../../../dev/testing/adminSettingsBuilders';
import { buildPage } from '../../../../dev/testing/builders';
import { press } from '../../../../dev/testing/renderApp';

const ENTRY = buildAuditEntry();

function renderAuditLog() {
  return renderAdminScreen(/Audit log/, {
    'GET /audit/entries': ({ params }) => buildPage(params.subjectTable ? [] : [ENTRY]),
    'GET /audit/actors': { items: [ENTRY.actor] },
  });
}

test('says who changed what, and when', async () => {
  await renderAuditLog();

  expect(await screen.findByText('Grace Kelleher changed Tom Walker’s role')).toBeOnTheScreen();
  expect(screen.getByText('Role: Driver → Manager')).toBeOnTheScreen();
  expect(screen.getByText('1 Mar 2027, 5:19 am')).toBeOnTheScreen();
});

test('combines the subject and person filters', async () => {
  const { api } = await renderAuditLog();

  await press('Defects');
  await press('Grace Kelleher');

  const { params } = api.listRequests('GET /audit/entries').at(-1);
  expect(params).toEqual({ subjectTable: 'defects', actorId: ENTRY.actor.id });
});

test('offers to clear filters that match nothing', async () => {
  await renderAuditLog();
  await press('Defects');

  await press('Clear filters');

  expect(await screen.findByText(/changed Tom Walker’s role/)).toBeOnTheScreen();
});

test('shows a change made while the log is open', async () => {
  const { api, device } = await renderAuditLog();
  await screen.findByText(/changed Tom Walker’s role/);
  api.on('GET /audit/entries', buildPage([buildAuditEntry({ action: 'user.deactivated' })]));

  const data = JSON.stringify({ type: 'changed', resources: ['audit'] });
  await act(() => device.network.sockets.at(-1).onmessage({ data }));

  expect(await screen.findByText('Grace Kelleher deactivated Tom Walker')).toBeOnTheScreen();
});
