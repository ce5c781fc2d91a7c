import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'haulbook';

// Android rejects both calls once the activity is gone, when there is no screen to keep awake.
const ignoreError = () => {};

export const wakeLock = {
  acquire: () => activateKeepAwakeAsync(TAG).catch(ignoreError),
  release: () => deactivateKeepAwake(TAG).catch(ignoreError),
};
