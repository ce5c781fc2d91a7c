export const DELIVERIES_MESSAGES = {};
