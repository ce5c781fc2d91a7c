export function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: jest.fn(async (key) => values.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
  };
}

function createMemoryPhotoFiles() {
  const paths = new Set();
  return {
    paths,
    async save(_uri, path) {
      paths.add(path);
      return 'a'.repeat(64);
    },
    readDataUri: async (path) => (paths.has(path) ? 'data:image/jpeg;base64,AAAA' : null),
    getUploadPart: async (path) => (paths.has(path) ? path : null),
    listFileNames: async (directoryPath) =>
      [...paths]
        .filter((path) => path.startsWith(directoryPath))
        .map((path) => path.split('/').at(-1)),
    remove: async (path) => void paths.delete(path),
  };
}

function createTestNetwork(api) {
  const listeners = new Set();
  const sockets = [];
  return {
    apiUrl: 'http://api.test',
    httpAdapter: api.handleRequest,
    sockets,

    openSocket() {
      const socket = { send: jest.fn(), close: jest.fn() };
      sockets.push(socket);
      return socket;
    },

    subscribe(listener) {
      listeners.add(listener);
      listener(api.isReachable);
      return () => listeners.delete(listener);
    },

    /** Turns airplane mode off (true) or on (false). */
    setConnected(isConnected) {
      api.isReachable = isConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}

function createTestBackgroundLocation() {
  let onFix = null;
  const backgroundLocation = {
    isRunning: false,
    defineTask: (listener) => void (onFix = listener),
    start: jest.fn(async () => void (backgroundLocation.isRunning = true)),
    stop: jest.fn(async () => void (backgroundLocation.isRunning = false)),

    /** Runs the background task with a location captured now. */
    emitFix: (overrides) =>
      onFix({
        timestamp: Date.now(),
        lat: -33.81,
        lng: 150.85,
        speedKmh: 60,
        headingDeg: 90,
        accuracyM: 8,
        ...overrides,
      }),
  };
  return backgroundLocation;
}

/** Creates in-memory adapters. Reuse one device across two runtimes to simulate a restart. */
export function createTestDevice(api = {}) {
  return {
    appearance: { setPreference: jest.fn() },
    backgroundLocation: createTestBackgroundLocation(),
    camera: {
      takePhoto: jest.fn(async () => ({ uri: 'file:///cache/camera.jpg' })),
      pickPhoto: jest.fn(async () => ({ uri: 'file:///cache/library.jpg' })),
      recoverPhoto: jest.fn(async () => null),
    },
    clipboard: { copyText: jest.fn(async () => {}) },
    DateTimePicker: jest.fn(() => null),
    documentPicker: {
      pickCsvFile: jest.fn(async () => ({ name: 'Fleet.csv', byteCount: 120, filePart: 'csv' })),
    },
    documents: { sharePdf: jest.fn(async () => {}) },
    FleetMap: jest.fn(() => null),
    geocoder: { findPosition: jest.fn(async () => null) },
    speech: { speak: jest.fn(), stop: jest.fn() },
    wakeLock: { acquire: jest.fn(), release: jest.fn() },
    positionWatcher: { subscribe: jest.fn(() => () => {}) },
    fileSharing: { shareDownload: jest.fn(async () => {}), clearCache: jest.fn(async () => {}) },
    haptics: { tap: jest.fn(), success: jest.fn(), warning: jest.fn() },
    location: {
      getRecentPosition: jest.fn(async () => null),
      getCurrentPosition: jest.fn(async () => null),
    },
    network: createTestNetwork(api),
    notifications: {
      replaceSchedule: jest.fn(async () => {}),
      showNavigationNotice: jest.fn(async () => {}),
      dismissNavigationNotice: jest.fn(async () => {}),
    },
    permissions: {
      getStatus: jest.fn(async () => 'granted'),
      request: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
    },
    photoFiles: createMemoryPhotoFiles(),
    screenReader: { announce: jest.fn(), focus: jest.fn() },
    secureStore: createMemoryStorage(),
    splashScreen: { hide: jest.fn() },
    storage: createMemoryStorage(),
    telephone: { call: jest.fn(async () => {}) },
    toast: { show: jest.fn() },
  };
}
