export const driverDiaryScreens = null;
