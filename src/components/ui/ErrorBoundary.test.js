import { renderComponent } from '../../../dev/testing/renderComponent';
import { ErrorBoundary } from '.';

function BrokenScreen() {
  throw new Error('storage is unreadable');
}

test('hides the splash screen after an error at launch', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});

  const { device } = await renderComponent(
    <ErrorBoundary>
      <BrokenScreen />
    </ErrorBoundary>,
  );

  expect(device.splashScreen.hide).toHaveBeenCalled();
});
