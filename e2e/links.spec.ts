import { expect, test } from './support';
import { openSection, signInAndStore } from './support/campus';

test.beforeEach(async ({ page, demo }) => {
  const admin = await demo.asAdmin();
  const group = 'Trial sites';
  await admin.post('/admin/links', {
    group,
    title: 'Trial portal',
    url: `${demo.url}/demo/portal`,
    authenticated: true,
  });
  await admin.post('/admin/links', { group, title: 'Trial library', url: `${demo.url}/health` });
  await signInAndStore(page, 'Trial library');
  await openSection(page, 'Links');
});

test('check 11: an authenticated link opens signed in, and is disabled offline', async ({
  page,
  context,
  setOffline,
}) => {
  const link = page.getByRole('button', { name: /Trial portal/ });
  const [portal] = await Promise.all([context.waitForEvent('page'), link.click()]);
  await expect(portal.getByRole('heading', { name: /Paulina Cáceres Antilef/ })).toBeVisible();
  await portal.close();

  await setOffline(true);
  await expect(link).toBeDisabled();
  await expect(link).toContainText('Needs connection');
  await expect(page.getByRole('button', { name: /Trial library/ })).toBeEnabled();
});

test("a plain link opens directly, with no hold on the app's tab", async ({ page, context, demo }) => {
  await expect(page.getByRole('heading', { name: 'Trial sites' })).toBeVisible();
  const link = page.getByRole('button', { name: /Trial library/ });
  const [site] = await Promise.all([context.waitForEvent('page'), link.click()]);
  await expect(site).toHaveURL(`${demo.url}/health`);
  expect(await site.evaluate(() => window.opener)).toBeNull();
});

test("a refused ticket shows the server's reason and leaves no empty tab", async ({
  page,
  context,
  demo,
  allowError,
}) => {
  allowError(/404/);
  const link = page.getByRole('button', { name: /Trial portal/ });
  await expect(link).toBeVisible();
  const admin = await demo.asAdmin();
  const links: { id: string; title: string }[] = await admin.get('/admin/links');
  await page.route('**/links', (route) =>
    route.fetch().then((response) => route.fulfill({ response, json: links })),
  );
  await admin.delete(`/admin/links/${links.find(({ title }) => title === 'Trial portal')?.id}`);

  await link.click();
  await expect(page.getByRole('alert')).toContainText('Not found');
  await expect.poll(() => context.pages().length).toBe(1);
});

test('a blocked pop-up is explained', async ({ page }) => {
  await page.evaluate(() => void (window.open = () => null));
  await page.getByRole('button', { name: /Trial portal/ }).click();
  await expect(page.getByRole('alert')).toContainText('pop-ups');
});
