export const managerScheduleScreens = null;
