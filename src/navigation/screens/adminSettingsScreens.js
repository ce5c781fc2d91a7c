export const adminSettingsScreens = null;
