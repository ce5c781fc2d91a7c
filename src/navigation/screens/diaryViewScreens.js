export const diaryViewScreens = null;
