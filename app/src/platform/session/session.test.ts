import { DAY } from '@university-staff/core/calendar';
import { device } from '@/testing/device';
import { setUpPhone } from '@/testing/phone';

const phone = setUpPhone();

beforeEach(() => phone.launch().signInAs('ana'));

async function staffAfterRestart() {
  await new Promise(setImmediate);
  return phone.launch().useSession.getState().staff?.id;
}

test("a phone's session has no time limit of its own", async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 90 * DAY);
  expect(await staffAfterRestart()).toBe('ana');
});

test('a keychain that cannot be read leads to Sign-in', async () => {
  jest.spyOn(device.keychain, 'get').mockImplementation(() => {
    throw new Error('Could not decrypt the value');
  });
  expect(await staffAfterRestart()).toBeUndefined();
});

test('a keychain that outlived the app is no session', async () => {
  await new Promise(setImmediate);
  device.database.run('DELETE FROM entries');
  expect([await staffAfterRestart(), device.keychain.size]).toEqual([undefined, 1]);
});
