export const VEHICLES_MESSAGES = {};
