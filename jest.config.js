const ESM_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@iconify-icons',
  'n2words',
];

/** Directories whose tests import no React Native code and so run once, in plain Node. */
const NODE_TEST_DIRECTORIES = ['app/domain', 'app/storage', 'app/stores', 'tests/native'];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/app/$1',
    '^@(dev|modules|tests)/(.*)$': '<rootDir>/$1/$2',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGE_PREFIXES.join('|')}))`],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    testMatch: ['<rootDir>/{app,dev,tests}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker retains each file's copy of React Native, and would grow past 3 GB without a restart.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: '<rootDir>/tests/support/timeZoneEnvironment.js',
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
