import { act, screen, waitFor } from '@testing-library/react-native';
import { buildKnownDefect, buildVehicleSummary } from '../../../../dev/testing/builders';
import { drawSignature, fill, press } from '../../../../dev/testing/renderApp';
import {
  choose,
  listSyncedPayloads,
  renderDriverApp,
} from '../../../../dev/testing/renderDriverApp';
import { HOUR_MS } from '../../../utils/time';

const vehicle = buildVehicleSummary();
const majorRepair = buildKnownDefect({
  vehicle,
  severity: 'major',
  status: 'repaired',
  repairedAt: '2027-02-27T09:00:00+11:00',
  repairWork: 'Replaced the lamp',
});

async function startWalkAround(overrides) {
  const app = await renderDriverApp({ vehicle, ...overrides });
  await press('Start pre-trip');
  await fill('Odometer', '99050');
  await press('Start walk-around');
  return app;
}

async function answerAll(result) {
  await choose('Brakes', result);
  await choose('Lights', result);
}

async function describeMajorBrakeDefect() {
  await choose('Brakes', 'Defect');
  await press(/^Major/, 'radio');
  await press('Air leak');
}

async function addPhoto(buttonName = 'Add photo') {
  await press(buttonName);
  await screen.findByRole('button', { name: 'Remove photo 1' });
}

async function signInspection() {
  await press('Review and sign');
  await drawSignature();
  await press('Sign and submit');
}

test('sends every answer with the odometer and the declaration', async () => {
  const { api } = await startWalkAround();
  await choose('Brakes', 'Pass');
  await choose('Lights', 'N/A');

  await signInspection();

  await waitFor(() =>
    expect(listSyncedPayloads(api, 'inspections')).toMatchObject([
      {
        odometerKm: 99_050,
        fitToDrive: true,
        inspections: [{ items: [{ result: 'pass' }, { result: 'na' }] }],
      },
    ]),
  );
});

test('asks about an odometer reading below the last one', async () => {
  await renderDriverApp({ vehicle });
  await press('Start pre-trip');
  await fill('Odometer', '9905');

  await press('Start walk-around');

  expect(await screen.findByText('Is 9,905 km right?')).toBeOnTheScreen();
});

test('refuses N/A on every item', async () => {
  await startWalkAround();
  await answerAll('N/A');

  await press('Review and sign');

  expect(await screen.findByText('Every item is N/A')).toBeOnTheScreen();
});

test('refuses to submit without a signature', async () => {
  await startWalkAround();
  await answerAll('Pass');
  await press('Review and sign');

  await press('Sign and submit');

  expect(await screen.findByText('Sign with your finger above the line')).toBeOnTheScreen();
});

test('a defect needs a photo', async () => {
  await startWalkAround();
  await describeMajorBrakeDefect();

  await press('Save defect');

  expect(await screen.findAllByText('Add a photo of the defect')).not.toHaveLength(0);
});

test('a library photo works when the camera is blocked', async () => {
  const { device } = await startWalkAround();
  device.permissions.getStatus.mockResolvedValue('blocked');
  await describeMajorBrakeDefect();

  await addPhoto('From library');
  await press('Save defect');

  expect(await screen.findByText('Air leak · 1 photo')).toBeOnTheScreen();
});

test('explains the camera before the phone asks for it', async () => {
  const { device } = await startWalkAround();
  device.permissions.getStatus.mockResolvedValue('askable');
  await describeMajorBrakeDefect();

  await press('Add photo');

  expect(await screen.findByText('Use the camera?')).toBeOnTheScreen();
  expect(device.permissions.request).not.toHaveBeenCalled();
});

test('recovers the photo when the app was killed with the camera open', async () => {
  const { device, restart } = await startWalkAround();
  device.camera.takePhoto.mockReturnValue(new Promise(() => {}));
  device.camera.recoverPhoto.mockResolvedValue({ uri: 'file:///cache/recovered.jpg' });
  await describeMajorBrakeDefect();
  await press('Add photo');

  await restart();
  await press('Resume pre-trip');

  expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});

test('says that the office has not been told of a major defect signed offline', async () => {
  const { setConnected } = await startWalkAround();
  await setConnected(false);
  await describeMajorBrakeDefect();
  await addPhoto();
  await press('Save defect');
  await choose('Lights', 'Pass');

  await signInspection();

  expect(await screen.findByText('Do not drive XB18RD')).toBeOnTheScreen();
  expect(screen.getByText(/The office has not been told yet/)).toBeOnTheScreen();
});

test('marks the draft as not saved when storage refuses an answer', async () => {
  const { device } = await startWalkAround();
  device.storage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await choose('Brakes', 'Pass');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
});

test('marks the draft as saved again once storage accepts an answer', async () => {
  const { device } = await startWalkAround();
  device.storage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await choose('Brakes', 'Pass');

  await choose('Lights', 'Pass');

  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
});

test('shows a failed save and keeps the inspection', async () => {
  const { device } = await startWalkAround();
  await answerAll('Pass');
  await press('Review and sign');
  await drawSignature();
  device.storage.setItem.mockRejectedValue(new Error('database or disk is full'));

  await press('Sign and submit');
  await screen.findByText('Inspection not saved');
  await press('OK');

  expect(await screen.findByLabelText('Signature pad, signed')).toBeOnTheScreen();
});

test('a repair must be checked before signing', async () => {
  await startWalkAround({ defects: [majorRepair] });

  await answerAll('Pass');

  expect(await screen.findByRole('button', { name: '1 item to go' })).toBeOnTheScreen();
});

test('disputing a major repair takes the vehicle out of service', async () => {
  await startWalkAround({ defects: [majorRepair] });
  await choose('Lights repair', 'Not fixed');
  await fill('What is still wrong?', 'Still flickers');
  await press('Reopen defect');
  await answerAll('Pass');

  await signInspection();

  expect(await screen.findByText('Do not drive XB18RD')).toBeOnTheScreen();
});

test('repeating a known defect starts from its note', async () => {
  await startWalkAround({ defects: [buildKnownDefect({ vehicle })] });

  await press('Still there');

  expect(await screen.findByDisplayValue('Left indicator out')).toBeOnTheScreen();
});

test('a draft resumed after hours needs its passes again', async () => {
  const { restart } = await startWalkAround();
  await choose('Brakes', 'Pass');
  await act(async () => jest.setSystemTime(Date.now() + 4 * HOUR_MS));
  await restart();

  await press('Resume pre-trip');
  await press('OK');

  expect(await screen.findByText('XB18RD · 0 of 2 checked')).toBeOnTheScreen();
});

test('shares the PDF of an unsent inspection while offline', async () => {
  const { device, setConnected } = await startWalkAround();
  await setConnected(false);
  await answerAll('Pass');
  await signInspection();
  await press('Back to Home');
  await press('Inspect', 'tab');
  await press(/not sent yet/);

  await press('Share PDF');

  await waitFor(() =>
    expect(device.documents.sharePdf).toHaveBeenCalledWith({
      fileName: 'Pre-trip-XB18RD-2027-03-01.pdf',
      html: expect.stringContaining('Mia Nguyen'),
    }),
  );
});

test('opens a defect for editing from the review', async () => {
  await startWalkAround();
  await describeMajorBrakeDefect();
  await addPhoto();
  await press('Save defect');
  await choose('Lights', 'Pass');
  await press('Review and sign');

  await press('Edit Brakes: Air leak');

  expect(await screen.findByLabelText('What is wrong?')).toHaveDisplayValue('Air leak');
});
