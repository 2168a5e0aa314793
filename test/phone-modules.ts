jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-file-system', () => jest.requireActual('./phone-disk'));
jest.mock('expo-crypto', () => {
  const { createHash, randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digest: async (algorithm, bytes) => new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
    getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
    randomUUID,
  };
});
jest.mock('expo-secure-store', () => {
  const { getItem, setItem } = jest.requireMock('@react-native-async-storage/async-storage');
  return { getItemAsync: (key) => getItem(key), setItemAsync: (key, value) => setItem(key, value) };
});
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
globalThis.requestIdleCallback = (callback) => void Promise.resolve().then(callback);
