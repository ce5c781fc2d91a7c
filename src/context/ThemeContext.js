import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from '../theme/tokens';
import { useDevice } from './DeviceContext';

const PREFERENCE_STORAGE_KEY = 'theme-preference';

// The default lets ErrorBoundary draw its screen when it is mounted above the provider.
const ThemeContext = createContext({ colors: lightColors, isDark: false, preference: 'system' });

const styleCaches = new Map([
  [lightColors, new WeakMap()],
  [darkColors, new WeakMap()],
]);

export function ThemeProvider({ children }) {
  const { appearance, storage } = useDevice();
  const systemScheme = useColorScheme();
  const [preference, setPreference] = useState('system');

  useEffect(() => {
    storage.getItem(PREFERENCE_STORAGE_KEY).then((storedPreference) => {
      if (storedPreference) setPreference(storedPreference);
    }, console.warn);
  }, [storage]);

  useEffect(() => {
    appearance.setPreference(preference);
  }, [appearance, preference]);

  const theme = useMemo(() => {
    const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
    return {
      colors: isDark ? darkColors : lightColors,
      isDark,
      preference,
      setPreference(nextPreference) {
        setPreference(nextPreference);
        storage.setItem(PREFERENCE_STORAGE_KEY, nextPreference).catch(console.warn);
      },
    };
  }, [preference, storage, systemScheme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

function getCachedStyles(createStyles, colors) {
  const cache = styleCaches.get(colors);
  if (!cache.has(createStyles)) cache.set(createStyles, StyleSheet.create(createStyles(colors)));
  return cache.get(createStyles);
}

/** createStyles is the cache key, so it must be declared at module scope. */
export function useStyles(createStyles) {
  return getCachedStyles(createStyles, useTheme().colors);
}
