export const managerRunSheetScreens = null;
