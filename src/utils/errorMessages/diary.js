export const DIARY_MESSAGES = {};
