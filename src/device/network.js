import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function createNetwork({ apiUrl, isRelease }) {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the server');
  if (isRelease && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must use https in a release build, got ${apiUrl}`);
  }

  // NetInfo's reachability test calls a Google address; only the link state is needed here.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no change of the link that happened while the app was suspended.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') NetInfo.refresh();
  });

  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    // React Native's XMLHttpRequest streams {uri} form parts from disk; Expo's fetch does not.
    httpAdapter: 'xhr',
    openSocket: (url) => new WebSocket(url),
    /** Calls listener(isConnected) at each change of the link, and returns the unsubscribe function. */
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
