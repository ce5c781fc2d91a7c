export const importScreens = null;
