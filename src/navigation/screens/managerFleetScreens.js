export const managerFleetScreens = null;
