import type { Page } from '@playwright/test';
import { expect, signIn, submitSignIn, test } from './support';

const alerts = (page: Page) => page.getByRole('button', { name: /Incomplete attendance:/ });

test('reading an item lowers the unread count, for that person only', async ({ page, demo }) => {
  const feed = await (await demo.as('official')).get('/news');
  const teachersFeed = await (await demo.as('teacher')).get('/news');
  const [{ title, sourcePortal }] = feed;
  await signIn(page, 'official');
  await page.getByRole('button', { name: `News · ${feed.length} unread` }).click();
  await expect(page.getByRole('heading', { name: 'News', exact: true })).toBeVisible();
  await page.getByRole('button', { name: title }).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByText(`Source: ${sourcePortal}`)).toBeVisible();

  await page.goto('/app/');
  await page.getByRole('button', { name: `News · ${feed.length - 1} unread` }).click();
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(page.getByText('You are up to date')).toBeVisible();

  await page.goto('/app/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await submitSignIn(page, 'teacher');
  await expect(page.getByRole('button', { name: `News · ${teachersFeed.length} unread` })).toBeVisible();
});

test("the chips part news from alerts, which follow the reader's language", async ({ page }) => {
  await signIn(page);
  await page.getByRole('tab', { name: 'News' }).click();
  await page.getByRole('radio', { name: 'Attendance alerts' }).click();
  await expect(alerts(page)).toHaveCount(2);
  await page.getByRole('radio', { name: 'Academic' }).click();
  await expect(alerts(page)).toHaveCount(0);

  await page.goto('/app/settings');
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.goto('/app/news');
  await expect(
    page.getByRole('button', { name: /Asistencia incompleta: Ecuaciones Diferenciales Mar 13 abr · 11:25/ }),
  ).toBeVisible();
});

test('the banner, the card mark and the alert lead to the block, and clear together when it closes', async ({
  page,
}) => {
  const back = () => page.getByRole('button', { name: 'Back' }).click();
  await signIn(page);
  await page.getByRole('button', { name: '2 blocks have incomplete attendance' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Cálculo Diferencial/ })
    .click();
  await expect(page).toHaveURL(/\/blocks\//);
  const blockUrl = page.url();
  await back();

  await page.getByRole('tab', { name: 'Courses' }).click();
  await page.getByRole('button', { name: '1 incomplete' }).first().click();
  await expect(page).toHaveURL(blockUrl);
  await back();

  await page.getByRole('tab', { name: 'News' }).click();
  await alerts(page).filter({ hasText: 'Cálculo Diferencial' }).click();
  await expect(page).toHaveURL(blockUrl);
  await page.getByRole('button', { name: 'Close attendance' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Close/ })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await back();

  await expect(alerts(page)).toHaveText([/Ecuaciones Diferenciales/]);
  await page.getByRole('tab', { name: 'Courses' }).click();
  await expect(page.getByRole('button', { name: '1 incomplete' })).toHaveCount(1);
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('button', { name: '1 block has incomplete attendance' })).toBeVisible();
});

test('a full page of newer news hides no alert, and leads on to older news', async ({ page, demo }) => {
  const admin = await demo.asAdmin();
  const official = await demo.as('official');
  const oldest = (await official.get('/news')).at(-1);
  const item = { title: 'Filler', body: 'Text', sourcePortal: 'Portal', sourceRef: 'N-1' };
  for (let count = 0; count < 50; count++) await admin.post('/admin/news', item);
  await expect.poll(() => official.get('/news')).toHaveLength(53);

  await signIn(page);
  await page.getByRole('button', { name: 'News · 52 unread' }).click();
  await page.getByRole('radio', { name: 'Attendance alerts' }).click();
  await expect(alerts(page)).toHaveCount(2);
  await page.getByRole('radio', { name: 'Academic' }).click();
  const older = page.getByRole('button', { name: 'Show older news' });
  const wanted = page.getByRole('button', { name: oldest.title });
  await expect(async () => {
    if (await older.isVisible()) await older.click({ timeout: 1000 });
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 100_000);
    await expect(wanted).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await expect(older).toBeHidden();
  await wanted.click();
  await expect(page.getByText(oldest.body).last()).toBeVisible();
  await expect(page.getByRole('heading', { name: oldest.title })).toBeVisible();
});
