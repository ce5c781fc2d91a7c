export const adminPayScreens = null;
