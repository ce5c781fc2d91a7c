export const adminIntegrationScreens = null;
