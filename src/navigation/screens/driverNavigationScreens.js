export const driverNavigationScreens = null;
