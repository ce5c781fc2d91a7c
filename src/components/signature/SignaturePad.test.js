import { NavigationContext } from '@react-navigation/native';
import { act, screen, userEvent } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { SignaturePad } from './SignaturePad';

const SIGNATURE = {
  width: 320,
  height: 160,
  strokes: [
    [
      [1, 1],
      [40, 40],
    ],
  ],
};

test('reports a finished stroke once, after the existing strokes', async () => {
  const onChange = jest.fn();
  await renderComponent(<SignaturePad value={SIGNATURE} onChange={onChange} />);

  act(() =>
    fireGestureHandler(getByGestureTestId('signature-pan'), [
      { x: 10, y: 20 },
      { x: 60, y: 30 },
      { x: 90, y: 80 },
    ]),
  );

  const expectedStroke = [
    [10, 20],
    [60, 30],
    [90, 80],
  ];
  expect(onChange.mock.calls).toEqual([
    [{ ...SIGNATURE, strokes: [...SIGNATURE.strokes, expectedStroke] }],
  ]);
});

test('Clear removes the signature', async () => {
  const onChange = jest.fn();
  await renderComponent(<SignaturePad value={SIGNATURE} onChange={onChange} />);

  await userEvent.press(screen.getByRole('button', { name: 'Clear signature' }));

  expect(onChange).toHaveBeenCalledWith(null);
});

test('turns off the swipe-back gesture of its screen', async () => {
  const navigation = { setOptions: jest.fn() };

  await renderComponent(
    <NavigationContext value={navigation}>
      <SignaturePad value={null} onChange={jest.fn()} />
    </NavigationContext>,
  );

  expect(navigation.setOptions).toHaveBeenCalledWith({ gestureEnabled: false });
});
