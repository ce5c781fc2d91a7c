import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/testing/builders';
import { fill, press, renderApp } from '../../../dev/testing/renderApp';

const NEW_PASSWORD = 'three blue trailers';

describe('the first sign-in', () => {
  const user = buildUser({ mustChangePassword: true });
  const routes = { 'POST /me/password': { ...user, mustChangePassword: false } };

  test('makes no other request and opens no socket', async () => {
    const { api, device } = await renderApp({ user });

    await screen.findByText('Choose your password');

    expect(api.requests.map(({ route }) => route)).toEqual(['POST /auth/login']);
    expect(device.network.sockets).toEqual([]);
  });

  test('opens the app once the password is replaced', async () => {
    await renderApp({ user, routes });

    await fill('New password', NEW_PASSWORD);
    await press('Save and continue');

    expect(await screen.findByRole('tab', { name: 'Inspect' })).toBeOnTheScreen();
  });

  test('refuses a short password at its field', async () => {
    await renderApp({ user, routes });

    await fill('New password', 'short');
    await press('Save and continue');

    expect(await screen.findByText('Use at least 10 characters')).toBeOnTheScreen();
  });

  test('asks for the one-time password after a restart', async () => {
    const { restart } = await renderApp({ user });

    await restart();

    expect(await screen.findByLabelText('One-time password')).toBeOnTheScreen();
  });

  test('can be left by signing out', async () => {
    await renderApp({ user });

    await press('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('a forgotten password', () => {
  const CONFIRMATION_ROUTE = 'POST /auth/password-reset/confirmation';

  async function requestCode() {
    const app = await renderApp({ isSignedIn: false, routes: { 'POST /auth/password-reset': '' } });
    await fill('E-mail', app.user.email);
    await press('Forgot password?');
    await press('Send code');
    return app;
  }

  async function submitCode() {
    await fill('Code', '1234 5678');
    await fill('New password', NEW_PASSWORD);
    await press('Save and sign in');
  }

  test('signs in with the code and a new password', async () => {
    const { api, user } = await requestCode();
    api.on(CONFIRMATION_ROUTE, { token: user.id, refreshToken: user.id, user });

    await submitCode();

    await screen.findByRole('tab', { name: 'Inspect' });
    expect(api.listRequests(CONFIRMATION_ROUTE)[0].body).toEqual({
      email: user.email,
      code: '12345678',
      newPassword: NEW_PASSWORD,
    });
  });

  test('explains a wrong code', async () => {
    const { api } = await requestCode();
    api.refuse(CONFIRMATION_ROUTE, 422, 'reset_code_invalid');

    await submitCode();

    expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  });
});
