export const INTEGRATIONS_MESSAGES = {};
