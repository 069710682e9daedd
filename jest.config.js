// Without this setting, Expo's fetch resolves with `status: undefined` under Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'America/New_York';

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@sentry/react-native',
  'gifted-charts-core',
  'cheap-ruler',
  'react-error-boundary',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/backend', '<rootDir>/e2e'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      // Platform-specific code is confined to the native services and the production entry.
      testMatch: ['<rootDir>/services/native/**/*.test.{ts,tsx}', '<rootDir>/index.test.tsx'],
    },
  ],
};
