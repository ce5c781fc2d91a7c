import { useEffect } from 'react';
import { useDevice } from '../../context/DeviceContext';

/** Announces text when it appears or changes. Use it beside aria-live, which iOS ignores. */
export function useAnnouncement(text) {
  const { screenReader } = useDevice();
  useEffect(() => {
    if (text) screenReader.announce(text);
  }, [screenReader, text]);
}
