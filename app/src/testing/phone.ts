import { device, wipeDevice } from './device';
import { startFakeServer } from './fakeServer';

/**
 * Gives each test a new phone and a server. `launch` starts the app's data layer from what is on the phone's
 * disk, with fresh modules, so a second call is a restart. `load` requires the features under test.
 */
export function setUpPhone(load = () => ({ senders: [] })) {
  let quit;
  const phone = {
    server: undefined,
    launch() {
      quit?.();
      jest.resetModules();
      const { restoreData, startData } = require('@/platform/start');
      const features = load();
      restoreData();
      quit = startData(features.senders);
      const session = require('@/platform/session');
      return {
        ...require('@/platform/api'),
        ...require('@/platform/clock'),
        ...require('@/platform/connection/store'),
        ...require('@/platform/queries'),
        ...require('@/platform/queries/stored'),
        ...session,
        ...features,
        signInAs: (username) => session.signIn({ username, password: 'password' }),
      };
    },
  };
  beforeEach(async () => {
    wipeDevice();
    phone.server = await startFakeServer();
    device.serverUrl = phone.server.url;
  });
  afterEach(() => {
    quit?.();
    quit = undefined;
    phone.server.stop();
    jest.restoreAllMocks();
  });
  return phone;
}

/** Waits until `check` gives something truthy. The test's own time limit ends the wait. */
export async function until(check) {
  while (!check()) await new Promise((resolve) => setTimeout(resolve, 5));
}
