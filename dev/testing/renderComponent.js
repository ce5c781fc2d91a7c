import { act, render } from '@testing-library/react-native';
import { OverlayProvider } from '../../src/components/ui';
import { DeviceProvider } from '../../src/context/DeviceContext';
import { ThemeProvider } from '../../src/context/ThemeContext';
import { createTestDevice } from './testDevice';

/** Renders one component with only the providers that the kit needs. */
export async function renderComponent(element, deviceOverrides) {
  const device = { ...createTestDevice(), ...deviceOverrides };

  function Providers({ children }) {
    return (
      <DeviceProvider device={device}>
        <ThemeProvider>
          <OverlayProvider>{children}</OverlayProvider>
        </ThemeProvider>
      </DeviceProvider>
    );
  }

  render(element, { wrapper: Providers });
  // The stored theme and the icon font load asynchronously.
  await act(async () => {});
  return { device };
}
