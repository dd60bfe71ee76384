import type { Page } from '@playwright/test';
import { expect, signIn, test } from './support';
import { button, findBlock, mark, queueRows, rowOf, waitUntilStored } from './support/attendance';

const blockMarks = (page: Page) => page.route('**/marks', (route) => route.abort('internetdisconnected'));

const stored = (page: Page) => page.evaluate(() => JSON.stringify([sessionStorage, localStorage]));

test.beforeEach(({ allowError }) => allowError(/net::ERR_INTERNET_DISCONNECTED/));

test("a classroom's browser forgets everything but the queue 12 hours after sign-in", async ({
  page,
  demo,
}) => {
  const { students } = await findBlock(demo);
  await page.clock.install();
  await signIn(page);
  await waitUntilStored(page);
  await blockMarks(page);
  await button(page, 'Manual').click();
  await mark(page, students[0], 'Absent');

  await page.clock.fastForward('11:50:00');
  await page.reload();
  await expect(rowOf(page, students[0])).toContainText('waiting to send');
  expect(await stored(page)).toMatch(/refreshToken/);

  await page.clock.fastForward('11:00');
  await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
  expect(await stored(page)).not.toMatch(new RegExp(`refreshToken|Camila|${students[0].name}`));
  expect(await queueRows(page)).toHaveLength(1);
});

test("two tabs share one queue, and either sends the other's marks once", async ({ page, context, demo }) => {
  const { api, path, students, statuses } = await findBlock(demo);
  const other = await context.newPage();
  for (const tab of [page, other]) {
    await blockMarks(tab);
    await signIn(tab);
    await waitUntilStored(tab);
    await button(tab, 'Manual').click();
    await expect(button(tab, 'Close attendance')).toBeEnabled();
  }
  await mark(page, students[0], 'Absent');
  await mark(page, students[1], 'Absent');
  await expect(rowOf(other, students[1])).toContainText('Absent · waiting to send');
  await mark(other, students[1], 'Justified');
  await expect(rowOf(page, students[1])).toContainText('Justified · waiting to send');

  await expect(other.getByText('Offline · 2 marks saved on this phone')).toBeVisible();
  await other.unrouteAll({ behavior: 'wait' });
  await expect.poll(() => queueRows(page)).toEqual([]);
  expect(await statuses(2)).toEqual(['absent', 'justified']);
  expect(await api.get(`${path}/history`)).toHaveLength(3);
  await expect(rowOf(page, students[1])).not.toContainText(/waiting to send|Unmarked/);
});
