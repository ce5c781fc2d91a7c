import { reloadAppAsync } from 'expo';
import { AppState, Platform } from 'react-native';
import { setAppState } from '../../dev/testing/appState';
import { createRootMountHandler } from './activityReload';
import { storePendingPhoto } from './camera';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('./camera', () => ({ storePendingPhoto: jest.fn(async () => {}) }));

async function mountTwice() {
  const handleRootMount = createRootMountHandler();
  await handleRootMount();
  await handleRootMount();
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

test('does not reload at the first mount', async () => {
  await createRootMountHandler()();

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('reloads at the second mount on Android only', async () => {
  await mountTwice();

  expect(reloadAppAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

if (Platform.OS === 'android') {
  test('waits for the activity to resume', async () => {
    AppState.currentState = 'background';
    const mounting = mountTwice();
    await setAppState('background');
    expect(reloadAppAsync).not.toHaveBeenCalled();

    await setAppState('active');
    await mounting;

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('stores the pending photo before the reload', async () => {
    await mountTwice();

    const [storeOrder] = storePendingPhoto.mock.invocationCallOrder;
    expect(storeOrder).toBeLessThan(reloadAppAsync.mock.invocationCallOrder[0]);
  });
}
