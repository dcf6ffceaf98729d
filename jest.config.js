const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  'marked',
  'standard-navigation',
];

export default {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map(platform => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    transformIgnorePatterns: [
      `/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`,
    ],
  })),
};
