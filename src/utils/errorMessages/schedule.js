export const SCHEDULE_MESSAGES = {};
