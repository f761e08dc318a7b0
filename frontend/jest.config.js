const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'uqr',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/tests/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/tests/support/hermes.js', '<rootDir>/tests/support/device.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The preset has no network, so the app's calls go through Node's.
    '^axios$': require.resolve('axios'),
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/tests/support/start-backend.js',
  globalTeardown: '<rootDir>/tests/support/stop-backend.js',
  testTimeout: 120_000,
  maxWorkers: 2,
};
