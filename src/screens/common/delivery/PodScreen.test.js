import { screen } from '@testing-library/react-native';
import { buildPod } from '../../../../dev/testing/dispatchBuilders';
import { press } from '../../../../dev/testing/renderApp';
import { renderManagerRunSheet } from '../../../../dev/testing/renderManagerRunSheet';
import { buildDeliveredStop, buildRunSheet } from '../../../../dev/testing/runSheetBuilders';

async function renderPod(overrides) {
  const runSheet = buildRunSheet({ stops: [buildDeliveredStop()] });
  const app = await renderManagerRunSheet(runSheet, { 'GET /pods/{id}': buildPod(overrides) });
  await press(/14 Finlay Rd/);
  await press(/Proof of delivery/);
  return app;
}

test('shows the receiver’s signature', async () => {
  await renderPod();

  expect(await screen.findByRole('img', { name: 'Receiver’s signature' })).toBeOnTheScreen();
});

test('shows why nobody signed', async () => {
  await renderPod({ receiverName: null, signature: null, unavailableReason: 'Left at the door' });

  expect(await screen.findByText('Left at the door')).toBeOnTheScreen();
});

test('explains a flag', async () => {
  await renderPod({ flags: ['stop_removed'] });

  expect(await screen.findByText(/The office removed this stop/)).toBeOnTheScreen();
});

test('shares a PDF in which the receiver’s name is escaped', async () => {
  const { device } = await renderPod({ receiverName: 'Jo <Dock 2>' });

  await press('Share PDF');

  expect(device.documents.sharePdf).toHaveBeenCalledWith({
    fileName: 'POD-CN-20418-2027-03-01.pdf',
    html: expect.stringContaining('Signed by Jo &lt;Dock 2&gt;'),
  });
});
