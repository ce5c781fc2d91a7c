import { act, render, screen, userEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { App } from '../../App';
import { buildUser } from './builders';
import { createTestPhone, flushPromises, launchRuntime, signInAs } from './testRuntime';

async function launchApp(device, runtime) {
  render(<App device={device} runtime={runtime} />);
  await act(flushPromises);
}

/**
 * Renders the whole app on a test phone.
 *
 * @param {object} options
 * @param {Record<string, object | Function>} [options.routes] Fake API handlers, by route.
 */
export async function renderApp({ user = buildUser(), routes = {}, isSignedIn = true } = {}) {
  const { api, device } = createTestPhone(user);
  Object.entries(routes).forEach(([route, handler]) => api.on(route, handler));
  const runtime = await launchRuntime(device);
  const account = isSignedIn ? await signInAs(runtime, user) : null;
  await launchApp(device, runtime);

  return {
    account,
    api,
    device,
    user,

    setConnected: (isConnected) => act(async () => device.network.setConnected(isConnected)),

    /** Delivers a server event on the open WebSocket. */
    emitChange: (resources) =>
      act(async () => {
        const data = JSON.stringify({ type: 'changed', resources });
        device.network.sockets.at(-1).onmessage({ data });
      }),

    /** Kills the app and opens it again on the same phone. */
    async restart() {
      screen.unmount();
      await launchApp(device, await launchRuntime(device));
    },
  };
}

export function createUserEvents() {
  return userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
}

export async function press(name, role = 'button') {
  await createUserEvents().press(await screen.findByRole(role, { name }));
}

export async function fill(label, text) {
  await createUserEvents().paste(await screen.findByLabelText(label), text);
}

export async function drawSignature() {
  await screen.findByTestId('signature-pad');
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature-pan'), [
      { state: State.BEGAN, x: 10, y: 20 },
      { state: State.ACTIVE, x: 60, y: 80 },
      { x: 140, y: 30 },
      { state: State.END, x: 140, y: 30 },
    ]),
  );
}
