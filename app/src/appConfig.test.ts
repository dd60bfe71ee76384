afterEach(() => delete process.env.APP_SERVER_URL);

test.each([
  ['http://demo.example:3000', true],
  ['https://staff.example', false],
])('a build for %s allows plain HTTP on both systems: %s', (serverUrl, isAllowed) => {
  process.env.APP_SERVER_URL = serverUrl;
  jest.resetModules();
  const { ios, plugins } = require('../app.config').default;
  const [, { android }] = plugins.find(([name]) => name === 'expo-build-properties');
  expect(android.usesCleartextTraffic).toBe(isAllowed);
  expect(ios.infoPlist.NSAppTransportSecurity?.NSAllowsArbitraryLoads ?? false).toBe(isAllowed);
  expect('NSLocalNetworkUsageDescription' in ios.infoPlist).toBe(isAllowed);
});
