export const managerDefectScreens = null;
