// Stand-ins for the native modules that screens need, beyond those of setup.ts.
import 'react-native-gesture-handler/jestSetup';

jest.unmock('@/platform/toast');
jest.unmock('@/platform/api/serverUrl');
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.0.0', extra: { serverUrl: require('./device').device.serverUrl } } },
}));
jest.mock('react-native-safe-area-context', () => {
  const mock = require('react-native-safe-area-context/jest/mock').default;
  return { ...mock, useSafeAreaInsets: () => require('./device').INSETS };
});
jest.mock('react-native-simple-toast', () => ({ __esModule: true, default: { show: jest.fn(), LONG: 1 } }));
jest.mock('expo-linking', () => ({
  createURL: () => 'universitystaff://',
  openURL: jest.fn(async () => true),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => undefined) }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));
// Nothing is laid out here, so the list is told the size of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(70),
  };
});
