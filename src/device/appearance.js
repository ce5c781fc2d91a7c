import { Appearance } from 'react-native';

export const appearance = {
  /** Applies 'system', 'light' or 'dark' to what the phone draws: pickers, sheets and system bars. */
  setPreference(preference) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  },
};
