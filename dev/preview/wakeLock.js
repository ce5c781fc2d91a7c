const doNothing = () => {};

export const wakeLock = { acquire: doNothing, release: doNothing };
