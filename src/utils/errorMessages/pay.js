export const PAY_MESSAGES = {};
