import type { Page } from '@playwright/test';

/** Ends the page's session on the server, and has the app find out as it does on returning to the front. */
export async function expireSession(page: Page) {
  const { token } = await page.evaluate(() =>
    JSON.parse(String(sessionStorage.getItem('university-staff/personal/secret'))),
  );
  await page.request.post('/auth/logout', { headers: { authorization: `Bearer ${token}` } });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByText('Your session has expired').waitFor();
}
