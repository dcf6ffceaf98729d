// Native modules that jest-expo does not mock, and that shared components import.
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

jest.mock('expo-audio', () => require('./phone/fakeAudio.js'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => {
  const {randomUUID, subtle} = require('node:crypto');
  return {
    CryptoDigestAlgorithm: {SHA256: 'SHA-256'},
    digest: (algorithm, bytes) => subtle.digest(algorithm, bytes),
    randomUUID,
  };
});
