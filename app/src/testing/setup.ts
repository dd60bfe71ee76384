// Stand-ins for native modules. Everything above them is the code that a phone runs.
jest.mock('expo-sqlite', () => require('./device').expoSqlite);
jest.mock('expo-secure-store', () => require('./device').expoSecureStore);
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@/platform/api/serverUrl', () => ({ serverUrl: require('./device').device.serverUrl }));
jest.mock('@/platform/toast', () => ({ toast: jest.fn() }));
