import { screen } from '@testing-library/react-native';
import { fill, press, renderApp } from '../../../dev/testing/renderApp';
import { renderDriverApp } from '../../../dev/testing/renderDriverApp';

async function submitSignIn() {
  await fill('E-mail', ' mia@example.com ');
  await fill('Password', 'any-password');
  await press('Sign in');
}

test('opens the driver tabs for a driver', async () => {
  await renderApp({ isSignedIn: false });

  await submitSignIn();

  expect(await screen.findByRole('tab', { name: 'Inspect' })).toBeOnTheScreen();
});

test.each([
  [401, 'wrong_credentials', 'Wrong credentials'],
  [403, 'account_disabled', 'Account disabled – contact your operator'],
])('explains HTTP %i', async (status, code, expectedMessage) => {
  const { api } = await renderApp({ isSignedIn: false });
  api.refuse('POST /auth/login', status, code);

  await submitSignIn();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('asks for a missing e-mail address at its field', async () => {
  await renderApp({ isSignedIn: false });

  await press('Sign in');

  expect(await screen.findByText('Enter an e-mail address')).toBeOnTheScreen();
});

test('uses the last session when the app starts offline', async () => {
  const { restart, setConnected } = await renderDriverApp();
  await screen.findByText('Pre-trip comes first');
  await setConnected(false);

  await restart();

  expect(await screen.findByText('Offline – last session used')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Start pre-trip' })).toBeOnTheScreen();
});
