import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { DAY_MS } from '../../utils/time';
import { Button, DateField } from '.';

function NextDayPicker({ value, onChange }) {
  return <Button label="Next day" onPress={() => onChange(new Date(value.getTime() + DAY_MS))} />;
}

test('shows the day first', async () => {
  await renderComponent(<DateField label="Expiry" value="2027-02-06" />);

  expect(screen.getByText('6 Feb 2027')).toBeVisible();
});

test('reports the picked day as YYYY-MM-DD', async () => {
  const onChange = jest.fn();
  await renderComponent(<DateField label="Expiry" value="2027-12-31" onChange={onChange} />, {
    DateTimePicker: NextDayPicker,
  });

  await userEvent.press(screen.getByRole('button', { name: 'Expiry' }));
  await userEvent.press(screen.getByRole('button', { name: 'Next day' }));

  expect(onChange).toHaveBeenCalledWith('2028-01-01');
});
