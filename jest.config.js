// A zone with daylight saving time, fixed so that results do not depend on the machine.
process.env.TZ = 'Europe/London';

const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  'react-redux',
  'react-error-boundary',
  'immer',
  'd3-',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.mp3$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};
