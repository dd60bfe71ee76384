import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'University Staff',
  slug: 'university-staff',
  scheme: 'universitystaff',
  userInterfaceStyle: 'light',
  web: { output: 'single' },
  experiments: { baseUrl: '/app', reactCompiler: true },
  extra: { serverUrl: process.env.APP_SERVER_URL, mapKey: process.env.APP_MAP_KEY },
};

export default config;
