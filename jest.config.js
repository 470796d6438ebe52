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
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // As in Metro, these resolve to their sources, in which Babel can find the worklets.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@gorhom|standard-navigation))',
      // Node can run these as they are, which shortens a first run.
      '/node_modules/(react-native-(paper|svg)|@gorhom/portal)/lib/commonjs/',
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset|@expo/config)',
    ],
    clearMocks: true,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  // Pure logic behaves the same on both platforms, so it runs once.
  projects: [createProject('ios'), createProject('android', ['/src/lib/', '/sync/'])],
  globalSetup: '<rootDir>/test/global-setup.js',
  globalTeardown: '<rootDir>/test/global-teardown.js',
  maxWorkers: 2,
  testTimeout: 60_000,
};
