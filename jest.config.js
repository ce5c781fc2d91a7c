const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/dev/.data', '<rootDir>/dev/dist'],
  // supercluster and kdbush export only ES modules, so they join the preset's list to transform.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(supercluster|kdbush|'),
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.js'],
};

module.exports = {
  // The first render with a cold transform cache exceeds the default timeout.
  testTimeout: 60_000,
  // A worker keeps each suite's modules in memory, and would reach the heap limit on a long run.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    { ...sharedConfig, displayName: 'ios', preset: 'jest-expo/ios' },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      // These layers import nothing from React Native, so one platform covers them.
      testPathIgnorePatterns: ['<rootDir>/src/(domain|services|sync|utils)/'],
    },
  ],
};
