import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { SelectField } from './SelectField';

const OPTIONS = [
  { value: 7, label: 'Weekly' },
  { value: 14, label: 'Fortnightly' },
];

async function pickLastOption() {
  const isWheel = Platform.OS === 'ios';
  if (isWheel) await userEvent.press(screen.getByRole('button', { name: 'Pay period' }));
  const picker = screen.UNSAFE_getByType(Picker);
  const items = picker.props.children;
  fireEvent(picker, 'valueChange', items.at(-1).props.value, items.length - 1);
  if (isWheel) await userEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test.each([null, 7])(
  'reports the picked value with its own type when value is %s',
  async (value) => {
    const onChange = jest.fn();
    await renderComponent(
      <SelectField label="Pay period" value={value} options={OPTIONS} onChange={onChange} />,
    );

    await pickLastOption();

    expect(onChange.mock.calls).toEqual([[14]]);
  },
);
