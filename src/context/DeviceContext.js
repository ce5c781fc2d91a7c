import { createContext, useContext } from 'react';

const DeviceContext = createContext(null);

export function DeviceProvider({ device, children }) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

/** Returns the adapters that the entry point injected; src/device/index.js lists them. */
export function useDevice() {
  return useContext(DeviceContext);
}
