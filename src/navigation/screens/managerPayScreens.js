export const managerPayScreens = null;
