// Makes Expo keep Node's fetch, so that tests reach a real server on loopback.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createProject(platform, ignoredPaths = []) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    roots: ['<rootDir>/app', '<rootDir>/components', '<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: ignoredPaths,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  // Pure logic behaves the same on both platforms, so it runs once.
  projects: [createProject('ios'), createProject('android', ['/src/lib/', '/src/sync/'])],
  globalSetup: '<rootDir>/test/global-setup.js',
  globalTeardown: '<rootDir>/test/global-teardown.js',
  maxWorkers: 2,
  testTimeout: 60_000,
};
