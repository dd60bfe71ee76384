import type { Page } from '@playwright/test';
import { expect, signIn, test } from './support';

const week = (page: Page, direction: 'Next' | 'Previous') =>
  page.getByRole('button', { name: `${direction} week` }).click();
const groundOf = (page: Page, day: string) =>
  page.getByTestId(`day-${day}`).evaluate((element) => getComputedStyle(element).backgroundColor);

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await page.getByRole('tab', { name: 'Timetable' }).click();
  await expect(page.getByText('12 – 17 Apr')).toBeVisible();
});

test('check 10: a holiday is shaded and named, and has no attendance actions', async ({ page }) => {
  for (let step = 0; step < 5; step++) await week(page, 'Next');
  await expect(page.getByText(/Fri 21 May · .*Glorias Navales · no attendance/)).toBeVisible();
  expect(await groundOf(page, '2027-05-21')).not.toBe(await groundOf(page, '2027-05-20'));

  await page
    .getByRole('button', { name: /Friday 21 May.*Holiday/ })
    .first()
    .click();
  await expect(page).toHaveURL(/\/blocks\//);
  await expect(page.getByText('Holiday', { exact: true }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /Start code|Manual|Close attendance/ })).toHaveCount(0);
  await expect(page.getByRole('tab', { name: /Code|Manual/ })).toHaveCount(0);
});

test('any week of the term reads offline, and one tap returns to this one', async ({ page, setOffline }) => {
  await expect(page.getByRole('button', { name: /Monday 12 April · Block 3 · Incomplete/ })).toBeVisible();
  await setOffline(true);
  for (let step = 0; step < 2; step++) await week(page, 'Previous');
  await expect(page.getByText('29 Mar – 3 Apr')).toBeVisible();
  await expect(page.getByRole('button', { name: /Monday 29 March · Block 2 · Closed/ })).toBeVisible();
  await expect(
    page
      .getByText(/Offline · Last updated/)
      .filter({ visible: true })
      .last(),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Back to this week' }).click();
  await expect(page.getByText('12 – 17 Apr')).toBeVisible();
});

test('two blocks in one cell are both reachable by thumb at 320 px', async ({ page }) => {
  await page.route('**/me/blocks*', async (route) => {
    const response = await route.fetch();
    const blocks = await response.json();
    const clashing = blocks.map((block) => (block.date === '2027-04-14' ? { ...block, blockNo: 1 } : block));
    await route.fulfill({ response, json: clashing });
  });
  await page.setViewportSize({ width: 320, height: 640 });
  await page.reload();
  for (const code of ['MAT235', 'MAT120']) {
    const tile = page.getByRole('button', { name: new RegExp(`${code}.*Wednesday 14 April · Block 1`) });
    await expect(tile).toBeInViewport({ ratio: 1 });
    const { width, height } = await tile.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    await tile.click();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
