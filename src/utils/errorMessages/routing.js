export const ROUTING_MESSAGES = {};
