import { screen } from '@testing-library/react-native';
import {
  buildChecklistDetail,
  renderAdminScreen,
} from '../../../../dev/testing/adminSettingsBuilders';
import { fill, press } from '../../../../dev/testing/renderApp';

async function renderEditor() {
  const app = await renderAdminScreen(/Checklists/, {
    'GET /checklists': { items: [buildChecklistDetail()] },
    'POST /checklists': buildChecklistDetail({ version: 2 }),
  });
  await press(/Rigid truck/);
  return app;
}

async function addItem(label, commonFaults = '') {
  await press('Add item');
  await fill('Name', label);
  await fill('Guidance', 'Charged');
  await fill('Common faults', commonFaults);
  await press('Save item');
}

async function publishChecklist(api) {
  await press('Publish version 2');
  return api.listRequests('POST /checklists')[0].body;
}

const listCodes = (draft) => draft.items.map(({ code }) => code);

test('publishes a new item without a code', async () => {
  const { api } = await renderEditor();

  await addItem('Extinguisher', 'Missing\n\n Out of date ');

  expect((await publishChecklist(api)).items.at(-1)).toEqual({
    code: null,
    label: 'Extinguisher',
    guidance: 'Charged',
    commonFaults: ['Missing', 'Out of date'],
  });
});

test('keeps the code of an edited item', async () => {
  const { api } = await renderEditor();

  await press(/Brakes/);
  await fill('Guidance', 'Pedal firm');
  await press('Save item');

  expect((await publishChecklist(api)).items[0]).toMatchObject({
    code: 'brakes',
    guidance: 'Pedal firm',
  });
});

test('reorders items with buttons', async () => {
  const { api } = await renderEditor();

  await press('Reorder');
  await press('Move Lights up');

  expect(listCodes(await publishChecklist(api))).toEqual(['lights', 'brakes']);
});

test('removes an item that is not required', async () => {
  const { api } = await renderEditor();

  await press(/Lights/);
  await press('Remove item');
  await press('Remove');

  expect(listCodes(await publishChecklist(api))).toEqual(['brakes']);
});

test('offers no way to remove a required item', async () => {
  await renderEditor();

  await press(/Brakes/);

  expect(await screen.findByText(/cannot be removed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove item' })).toBeNull();
});

test('refuses a second item with the same name', async () => {
  await renderEditor();

  await addItem('brakes');

  expect(await screen.findByText('Another item has this name')).toBeOnTheScreen();
});

test('keeps the draft when another admin has published first', async () => {
  const { api } = await renderEditor();
  await addItem('Extinguisher');
  api.refuse('POST /checklists', 409, 'checklist_outdated');
  api.on('GET /checklists', { items: [buildChecklistDetail({ version: 2 })] });

  await publishChecklist(api);
  await press('OK');

  expect(await screen.findByText('Version 2 was published while this was open.')).toBeOnTheScreen();
  expect(screen.getByText('Extinguisher')).toBeOnTheScreen();
});

test('asks before leaving with unpublished changes', async () => {
  await renderEditor();
  await addItem('Extinguisher');

  await press('Back');

  expect(await screen.findByText('Discard these changes?')).toBeOnTheScreen();
});
