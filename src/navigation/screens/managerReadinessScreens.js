export const managerReadinessScreens = null;
