import { useCallback } from 'react';
import { useAccount } from '../context/AccountContext';
import { useDevice } from '../context/DeviceContext';
import { getErrorMessage } from '../utils/errorMessages';
import { useStore } from './useStore';

/**
 * Returns a stable setter for useLocalValue's value, without subscribing to it. The setter takes a
 * value or an updater, tells the user if storage refused it, and resolves to whether it was stored.
 */
export function useSetLocalValue(name) {
  const { localValues } = useAccount();
  const { toast } = useDevice();

  return useCallback(
    async (update) => {
      const current = localValues.getState()[name] ?? null;
      try {
        await localValues.set(name, typeof update === 'function' ? update(current) : update);
        return true;
      } catch (error) {
        toast.show(getErrorMessage(error));
        return false;
      }
    },
    [localValues, name, toast],
  );
}

/** Like useState, initially null, but kept per user across restarts. Use it for drafts. */
export function useLocalValue(name) {
  const value = useStore(useAccount().localValues, (values) => values[name] ?? null);
  return [value, useSetLocalValue(name)];
}

/** Returns whether storage refused the last change to a value. */
export function useHasWriteFailed(name) {
  return useStore(useAccount().localValues.writeFailures, (failures) => Boolean(failures[name]));
}
