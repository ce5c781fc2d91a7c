export const wakeLock = {};
