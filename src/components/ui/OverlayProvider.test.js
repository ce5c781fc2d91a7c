import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { Button, Sheet, TextField, useConfirm } from '.';

function NoteEditor() {
  const confirm = useConfirm();
  const [isOpen, setIsOpen] = useState(false);
  const [digits, setDigits] = useState('');

  async function confirmClose() {
    if (await confirm({ title: 'Discard?', confirmLabel: 'Discard' })) setIsOpen(false);
  }

  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={confirmClose} title="Reading">
        <TextField
          label="Odometer"
          value={digits}
          onChangeText={(text) => setDigits(text.replace(/\D/g, ''))}
        />
      </Sheet>
    </>
  );
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

async function renderOpenSheet() {
  const { device } = await renderComponent(<NoteEditor />);
  await pressButton('Open');
  return device;
}

test('mounts no sheet content while the sheet is closed', async () => {
  await renderComponent(<NoteEditor />);

  expect(screen.queryByLabelText('Odometer', { includeHiddenElements: true })).toBeNull();
});

test('hides the covered screen from screen readers', async () => {
  await renderOpenSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('a field in a sheet shows the value that its owner keeps', async () => {
  await renderOpenSheet();

  await userEvent.type(screen.getByLabelText('Odometer'), '41x2');

  expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('412');
});

test('confirming a dialog above a sheet resolves to true', async () => {
  await renderOpenSheet();
  await pressButton('Close');

  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Open' })).toBeVisible();
});

test('cancelling a dialog above a sheet resolves to false', async () => {
  await renderOpenSheet();
  await pressButton('Close');

  await pressButton('Cancel');

  expect(screen.getByLabelText('Odometer')).toBeVisible();
});

const getFocusedText = (device) => device.screenReader.focus.mock.lastCall[0].props.children;

test('moves the screen reader to the title of a sheet that has slid in', async () => {
  const device = await renderOpenSheet();

  fireEvent(screen.UNSAFE_getByType(BottomSheet), 'change', 0);

  expect(getFocusedText(device)).toBe('Reading');
});

test('moves the screen reader to the title of a dialog', async () => {
  const device = await renderOpenSheet();

  await pressButton('Close');

  expect(getFocusedText(device)).toBe('Discard?');
});

if (Platform.OS === 'android') {
  test('the back button cancels a dialog and leaves the sheet under it open', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderOpenSheet();
    await pressButton('Close');
    const [, newestListener] = addEventListener.mock.lastCall;

    await act(async () => newestListener());

    expect(screen.queryByText('Discard?')).toBeNull();
    expect(screen.getByLabelText('Odometer')).toBeVisible();
  });
}
