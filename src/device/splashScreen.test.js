import * as SplashScreen from 'expo-splash-screen';
import { createSplashScreen } from './splashScreen';

jest.mock('expo-splash-screen');

beforeEach(() => jest.clearAllMocks());

test('holds the splash screen from creation', () => {
  createSplashScreen();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('hides it on request', () => {
  createSplashScreen().hide();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
