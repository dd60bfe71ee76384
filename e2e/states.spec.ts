import { expect, signIn, test } from './support';
import { findBlock, waitUntilStored } from './support/attendance';
import { inspect } from './support/displays';
import { allowLargeText } from './support/largeText';

const LISTS = {
  Home: '',
  News: 'news',
  Courses: 'courses',
  Timetable: 'timetable',
  Outreach: 'outreach',
  Events: 'events',
  Links: 'links',
  Map: 'map',
  Menu: 'menu',
};

async function detailsOf(demo) {
  const { api, path } = await findBlock(demo);
  const first = async (list) => `${list}/${(await api.get(`/${list}`)).at(-1).id}`;
  return {
    'news item': await first('news'),
    activity: await first('outreach'),
    event: await first('events'),
    course: 'courses/MAT120-1',
    notify: 'courses/MAT120-1/notify',
    block: path.slice(1),
    projector: `${path.slice(1)}/projector`,
    editor: `${path.slice(1)}/logbook`,
  };
}

const isData = ({ pathname }) => !/^\/(app\/|auth\/|health$|university$|me$)/.test(pathname);

/** Answers with a real reply's headers, and this status and body. */
const replyWith = (status, json) => async (route) =>
  route.fulfill({ response: await route.fetch(), status, json });

const shown = (page, text) => page.getByRole('main').or(page.getByRole('dialog')).getByText(text).first();

/** Goes to each address without a reload, waits for the state's sign and inspects the screen. */
async function visit(page, state, screens, sign) {
  for (const [name, path] of Object.entries(screens)) {
    await page.evaluate((address) => {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
      return new Promise(requestAnimationFrame);
    }, `/app/${path}`);
    await expect(sign, name).toBeVisible();
    await inspect(page, `${state} ${name}`);
  }
}

test.beforeEach(({ page }) => {
  test.slow();
  return allowLargeText(page);
});
test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('every screen shows that it is loading, and then that it needs a connection', async ({
  page,
  demo,
  setOffline,
}) => {
  const screens = { ...LISTS, ...(await detailsOf(demo)) };
  // The visits take longer than the app would wait.
  await page.addInitScript(() => Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }));
  await page.route(isData, () => undefined);
  await signIn(page);
  await visit(page, 'loading', screens, page.getByRole('progressbar', { name: 'Loading' }).first());
  await setOffline(true);
  await visit(page, 'unstored', screens, shown(page, /not saved on this device yet/));
});

test('when the server fails, every screen says so and Retry recovers', async ({ page, demo, allowError }) => {
  allowError(/status of 500/);
  await page.route(isData, replyWith(500, { reason: 'internal', message: 'The server failed; try again' }));
  await signIn(page);
  const retry = page.getByRole('button', { name: 'Retry' });
  await visit(page, 'failed', { ...(await detailsOf(demo)), ...LISTS }, retry);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await retry.click();
  await expect(page.getByRole('tablist', { name: 'Day' })).toBeVisible();
});

test('with nothing to show, every screen says so, and none looks failed', async ({
  page,
  demo,
  allowError,
}) => {
  allowError(/status of 404/);
  await page.route(isData, replyWith(200, []));
  await page.route(
    ({ pathname }) => /^\/(blocks|sections)\//.test(pathname),
    replyWith(404, { reason: 'not_found', message: 'Not found' }),
  );
  await signIn(page);
  const nothing = shown(page, /^(No |Not found|You have not |Menu not yet|This (\w+ )?is no)/);
  await visit(page, 'empty', { ...LISTS, ...(await detailsOf(demo)) }, nothing);
  await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(0);
});

test('offline, every screen shows what is stored, and says so', async ({ page, demo, setOffline }) => {
  const { editor, ...details } = await detailsOf(demo);
  await signIn(page);
  await waitUntilStored(page);
  await setOffline(true);
  const screens = { ...LISTS, 'ID card': 'id-card', ...details };
  await visit(page, 'offline', screens, shown(page, /Offline|Needs connection/));
  await visit(page, 'offline', { editor }, page.getByRole('textbox', { name: 'Topic' }));
});
