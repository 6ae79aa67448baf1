// Far from the movement's zone, so that a time shown in the phone's stands out.
process.env.TZ = 'America/Los_Angeles';

const SHIPPED_UNCOMPILED = [
  '@?expo',
  '@?react-native',
  '@noble',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  testTimeout: 90_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
