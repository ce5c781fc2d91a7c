import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../dev/testing/renderComponent';
import { Button } from '../components/ui';
import { useTheme } from './ThemeContext';

function ThemeToggle() {
  const { isDark, setPreference } = useTheme();
  return <Button label={isDark ? 'Dark' : 'Light'} onPress={() => setPreference('dark')} />;
}

test('restores the chosen theme on the next launch', async () => {
  const values = new Map();
  const storage = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
  };
  await renderComponent(<ThemeToggle />, { storage });
  await userEvent.press(screen.getByRole('button', { name: 'Light' }));
  screen.unmount();

  await renderComponent(<ThemeToggle />, { storage });

  expect(screen.getByRole('button', { name: 'Dark' })).toBeVisible();
});

test('applies the stored theme to the phone’s own controls', async () => {
  const storage = { getItem: async () => 'dark' };

  const { device } = await renderComponent(<ThemeToggle />, { storage });

  expect(device.appearance.setPreference).toHaveBeenLastCalledWith('dark');
});
