import { reloadAppAsync } from 'expo';
import { AppState, Platform } from 'react-native';
import { storePendingPhoto } from './camera';

function waitUntilActive() {
  if (AppState.currentState === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/**
 * Returns a function to call at each mount of the root component.
 *
 * Shift tracking keeps the process alive when Android destroys the activity, as when the driver
 * swipes the app away, and the root later mounts again over the same native modules. Three do not
 * survive that: expo-speech has shut its engine down permanently, expo-keep-awake still counts the
 * old window's lock, and expo-image-picker, if it was open, cancels every later call. A reload
 * creates new modules.
 */
export function createRootMountHandler() {
  let mountCount = 0;

  return async function handleRootMount() {
    mountCount += 1;
    if (Platform.OS !== 'android' || mountCount === 1) return;
    // reloadAppAsync needs the activity, which the modules receive only when it resumes.
    await waitUntilActive();
    await storePendingPhoto().catch(console.warn);
    await reloadAppAsync('The Android activity was recreated');
  };
}
