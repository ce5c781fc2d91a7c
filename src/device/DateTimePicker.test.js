import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date('2027-03-01T12:00:00Z');
const CHOSEN_DATE = new Date('2027-03-05T12:00:00Z');

function buildPicker(props) {
  return <DateTimePicker mode="date" value={INITIAL_DATE} timeZone="UTC" {...props} />;
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'android') {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('opens the dialog in the given time zone', () => {
    render(buildPicker());

    expect(getDialogOptions()).toMatchObject({ value: INITIAL_DATE, timeZoneName: 'UTC' });
  });

  test('does not reset the dialog when its parent renders again', () => {
    render(buildPicker({ onChange: jest.fn() }));

    screen.rerender(buildPicker({ onChange: jest.fn() }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports the chosen date to the latest onChange', () => {
    const onChange = jest.fn();
    render(buildPicker({ onChange: jest.fn() }));
    screen.rerender(buildPicker({ onChange }));

    getDialogOptions().onValueChange({}, CHOSEN_DATE);

    expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE);
  });

  test('reports a dialog that fails to open as dismissed', () => {
    const onDismiss = jest.fn();
    render(buildPicker({ onDismiss }));

    getDialogOptions().onError(new Error('No activity'));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
} else {
  function turnWheelAndPress(buttonTitle) {
    fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, CHOSEN_DATE);
    fireEvent.press(screen.getByText(buttonTitle));
  }

  test('reports the date on the wheel once, on Done', () => {
    const onChange = jest.fn();
    render(buildPicker({ onChange }));

    turnWheelAndPress('Done');

    expect(onChange.mock.calls).toEqual([[CHOSEN_DATE]]);
  });

  test('reports no date on Cancel', () => {
    const callbacks = { onChange: jest.fn(), onDismiss: jest.fn() };
    render(buildPicker(callbacks));

    turnWheelAndPress('Cancel');

    expect(callbacks.onDismiss).toHaveBeenCalledTimes(1);
    expect(callbacks.onChange).not.toHaveBeenCalled();
  });
}
