import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { Button } from './Button';

const pressSave = () => userEvent.press(screen.getByRole('button', { name: 'Save' }));

test('ignores a second press while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderComponent(<Button label="Save" onPress={onPress} />);

  await pressSave();
  await pressSave();

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(await screen.findByRole('button', { name: 'Save', busy: true })).toBeVisible();
});

test('accepts another press after the first has settled', async () => {
  const onPress = jest.fn(async () => {});
  await renderComponent(<Button label="Save" onPress={onPress} />);

  await pressSave();
  await pressSave();

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('gives haptic feedback', async () => {
  const { device } = await renderComponent(<Button label="Save" onPress={() => {}} />);

  await pressSave();

  expect(device.haptics.tap).toHaveBeenCalledTimes(1);
});
