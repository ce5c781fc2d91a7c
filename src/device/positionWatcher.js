export const positionWatcher = {};
