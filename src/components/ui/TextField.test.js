import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { TextField } from '.';

test.each(['decimal', 'numeric', 'tel'])('a %s keypad has a Done key', async (inputMode) => {
  await renderComponent(<TextField label="Amount" inputMode={inputMode} />);

  expect(screen.getByLabelText('Amount')).toHaveProp('returnKeyType', 'done');
});

test('announces its error', async () => {
  const { device } = await renderComponent(<TextField label="Amount" error="Enter an amount" />);

  expect(device.screenReader.announce.mock.calls).toEqual([['Enter an amount']]);
});
