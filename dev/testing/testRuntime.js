import { createRuntime } from '../../src/sync/runtime';
import { NOW } from './builders';
import { answerSync, createFakeApi } from './fakeApi';
import { createTestDevice } from './testDevice';

const runtimes = [];

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => runtimes.splice(0).forEach((runtime) => runtime.stop()));

/** Creates a phone and a fake API that signs in the given users and accepts every write. */
export function createTestPhone(...users) {
  const findUser = (token) => users.find(({ id }) => token.endsWith(id));
  const api = createFakeApi()
    .on('POST /auth/login', ({ body }) => {
      const user = users.find(({ email }) => email === body.email);
      return { token: `access-${user.id}`, refreshToken: `refresh-${user.id}`, user };
    })
    .on('POST /auth/refresh', ({ body }) => {
      const user = findUser(body.refreshToken);
      return { token: `renewed-${user.id}`, user };
    })
    .on('POST /auth/logout', () => '')
    .on('GET /me', ({ token }) => findUser(token))
    .on('POST /sync', answerSync())
    .on('POST /uploads', ({ body }) => {
      const id = body.get('id');
      return {
        id,
        uri: `/uploads/${id}`,
        sha256: '0'.repeat(64),
        source: 'camera',
        isUploaded: true,
      };
    });
  return { api, device: createTestDevice(api) };
}

/** Does what the entry file does. An earlier runtime is stopped first, as when the app is killed. */
export function loadRuntime(device) {
  runtimes.forEach((runtime) => runtime.stop());
  const runtime = createRuntime(device);
  device.backgroundLocation.defineTask(runtime.recordFix);
  runtimes.push(runtime);
  return runtime;
}

/** Launches the app's runtime, as opening the app does. */
export async function launchRuntime(device) {
  const runtime = loadRuntime(device);
  await runtime.start();
  return runtime;
}

/** Signs in and returns the user's account. */
export async function signInAs(runtime, user) {
  await runtime.signIn({ email: user.email, password: 'correct-password' });
  return runtime.getState().account;
}

/** Lets every request and storage write that is under way finish, without advancing time. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
