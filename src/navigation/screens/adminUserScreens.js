export const adminUserScreens = null;
