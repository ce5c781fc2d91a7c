export const IMPORTS_MESSAGES = {};
