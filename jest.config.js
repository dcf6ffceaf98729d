const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  'marked',
  'p-limit',
  'standard-navigation',
  'yocto-queue',
];

export default {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map(platform => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
    resolver: 'react-native-worklets/jest/resolver',
    transformIgnorePatterns: [
      `/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`,
    ],
  })),
};
