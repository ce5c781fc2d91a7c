export const managerFatigueScreens = null;
