import { expect, signIn, test } from './support';
import { openSection } from './support/campus';

const TABS = ['News', 'Courses', 'Timetable'];
const SECTIONS = ['Outreach', 'Events', 'Links', 'Map', 'Menu'];
const LISTS = /^\/(terms|sections|me\/blocks|news|outreach|events|links|pois|menus\/sites|holidays)$/;

/** Answers every list with a real reply's headers, and this status and body. */
const replaceLists = (page, status, json) =>
  page.route(
    ({ pathname }) => LISTS.test(pathname),
    async (route) => route.fulfill({ response: await route.fetch(), status, json }),
  );

async function visitEach(page, check) {
  await check('Home');
  for (const name of TABS) {
    await page.getByRole('tab', { name }).click();
    await check(name);
  }
  for (const name of SECTIONS) {
    await openSection(page, name);
    await check(name);
  }
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('when the server fails, every screen says so and Retry recovers', async ({ page, allowError }) => {
  allowError(/500/);
  await replaceLists(page, 500, { reason: 'internal', message: 'The server failed; try again' });
  await signIn(page);
  const retry = page.getByRole('button', { name: 'Retry' });
  await visitEach(page, (name) => expect(retry, name).toBeVisible());
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await retry.click();
  await expect(page.getByRole('tablist', { name: 'Day' })).toBeVisible();
});

test('with nothing to list, every screen says so, and none looks failed or busy', async ({ page }) => {
  await replaceLists(page, 200, []);
  await signIn(page);
  await visitEach(page, async (name) => {
    await expect(
      page
        .getByText(/^(No |Nothing |You have not |Menu not yet)/)
        .filter({ visible: true })
        .first(),
      name,
    ).toBeVisible();
    await expect(page.getByRole('progressbar', { name: /Loading/ }), name).toHaveCount(0);
    await expect(page.getByRole('button', { name: 'Retry' }), name).toHaveCount(0);
  });
});
