export const DEFECTS_MESSAGES = {};
