export const REPORTS_MESSAGES = {};
