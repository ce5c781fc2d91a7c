import * as SplashScreen from 'expo-splash-screen';

/** Holds the native splash screen until hide is called. */
export function createSplashScreen() {
  SplashScreen.preventAutoHideAsync();
  return { hide: () => SplashScreen.hide() };
}
