// At UTC+7 the local date differs from the UTC date until 07:00.
process.env.TZ = 'Asia/Vientiane';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|@noble|uuid))',
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['./__tests__/support/setup.ts'],
  // The first render in a file transforms React Native's lazily required modules.
  testTimeout: 90_000,
};
