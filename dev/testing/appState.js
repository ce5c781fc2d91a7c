import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Sets the state of React Native's AppState mock, and calls each listener that is not removed. */
export async function setAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter((_call, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  await act(async () => {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  });
}

export async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}
