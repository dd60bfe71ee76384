import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

// What differs between universities. Expo reads these from the environment, or from app/.env.
const name = process.env.APP_NAME || 'University Staff';
const identifier = process.env.APP_ID || 'cl.university.staff';
const buildNumber = process.env.APP_BUILD_NUMBER || '1';
const serverUrl = process.env.APP_SERVER_URL || 'http://localhost:3000';
const mapKey = process.env.APP_MAP_KEY || '';

if (!/^https?:\/\/[^/\s]/.test(serverUrl))
  throw new Error('APP_SERVER_URL must start with https:// or http://');
if (!/^[1-9]\d*$/.test(buildNumber)) throw new Error('APP_BUILD_NUMBER must be a whole number from 1');

const locationPurpose = {
  en: 'Your location is shown on the campus map.',
  es: 'Tu ubicación se muestra en el mapa del campus.',
};

// Both systems refuse plain HTTP, so only a build that points at such a server asks for it.
const isPlainHttp = serverUrl.startsWith('http:');
const plainHttpOnIos = {
  NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
  NSLocalNetworkUsageDescription: 'This build connects to a server on your network.',
};

const BLACK = '#000000';

const config: ExpoConfig = {
  name,
  version,
  slug: 'university-staff',
  scheme: 'universitystaff',
  icon: './assets/icons/icon.png',
  userInterfaceStyle: 'light',
  extra: { serverUrl, mapKey },
  ios: { bundleIdentifier: identifier, buildNumber, infoPlist: isPlainHttp ? plainHttpOnIos : {} },
  android: {
    package: identifier,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: './assets/icons/mark.png',
      monochromeImage: './assets/icons/mark.png',
      backgroundColor: BLACK,
    },
    // The offline cache holds students' names, which must not reach a personal cloud backup.
    allowBackup: false,
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (permission) => `android.permission.${permission}`,
    ),
  },
  web: { output: 'single', favicon: './assets/icons/icon.png' },
  locales: {
    en: { ios: { NSLocationWhenInUseUsageDescription: locationPurpose.en } },
    es: { ios: { NSLocationWhenInUseUsageDescription: locationPurpose.es } },
  },
  plugins: [
    // Yandex's map needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26, usesCleartextTraffic: isPlainHttp } }],
    ['expo-splash-screen', { image: './assets/icons/mark.png', imageWidth: 240, backgroundColor: BLACK }],
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationPurpose.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  experiments: { baseUrl: '/app', reactCompiler: true },
};

export default config;
