import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { expect, signIn, test } from './support';

const codeOn = (page: Page) => page.getByRole('img', { name: 'QR code of this ID card' });
const openCard = (page: Page) => page.getByRole('tab', { name: 'ID card' }).click();

/** Reads the code from the screen's pixels, as a guard's scanner would. */
async function scan(page: Page) {
  const { data, width, height } = PNG.sync.read(await codeOn(page).screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

test("the card shows its holder, and the server accepts the drawn QR on the server's clock", async ({
  page,
  demo,
}) => {
  await signIn(page);
  await openCard(page);
  const teacher = await (await demo.as('teacher')).get('/me');
  await expect(page.getByRole('heading', { name: teacher.name })).toBeVisible();
  await expect(page.getByText(teacher.staffNumber, { exact: true })).toBeVisible();
  await expect(page.getByText(teacher.unit, { exact: true }).last()).toBeVisible();

  const guard = await demo.as('official');
  expect(await guard.post('/id/verify', { qr: await scan(page) })).toEqual({ valid: true, staff: teacher });
});

test('check 3: offline, the card shows an "Offline" watermark and its cache time', async ({
  page,
  setOffline,
}) => {
  await signIn(page);
  await setOffline(true);
  await openCard(page);
  const watermark = page.getByText(/^Offline · (09:5|10:0)\d$/);
  await expect(watermark).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Camila Riquelme Oyarzún' })).toBeVisible();

  const [mark, code] = [await watermark.boundingBox(), await codeOn(page).boundingBox()];
  expect(Number(mark?.y) + Number(mark?.height)).toBeLessThanOrEqual(Number(code?.y));

  await setOffline(false);
  await expect(watermark).toBeHidden();
});

test('the QR rotates offline, and the server accepts the new one', async ({ page, demo, setOffline }) => {
  await page.clock.install();
  await signIn(page);
  await setOffline(true);
  await openCard(page);
  const first = await scan(page);

  await page.clock.fastForward('01:00');
  await expect.poll(() => scan(page)).not.toBe(first);
  const guard = await demo.as('official');
  expect(await guard.post('/id/verify', { qr: await scan(page) })).toMatchObject({ valid: true });
});

test('on a small phone the whole QR is in view, also under the watermark', async ({ page, setOffline }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(page);
  await setOffline(true);
  await openCard(page);
  await expect(page.getByText(/^Offline · \d/)).toBeVisible();
  await expect(codeOn(page)).toBeInViewport({ ratio: 1 });
});

test('an expired card says where to renew it and has no QR', async ({ page }) => {
  await signIn(page, 'expired');
  await openCard(page);
  await expect(page.getByText('Expired – renew at HR')).toBeVisible();
  await expect(codeOn(page)).toHaveCount(0);
});

test('the card shows the photo, and initials when the photo fails', async ({ page, demo, allowError }) => {
  allowError(/404/);
  const teacher = await (await demo.as('teacher')).get('/me');
  let photoUrl = `${demo.url}/photo.png`;
  await page.route('**/photo.png', (route) =>
    route.fulfill({ contentType: 'image/png', body: PNG.sync.write(new PNG({ width: 8, height: 8 })) }),
  );
  await page.route('**/me', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { ...teacher, photoUrl } }),
  );
  await signIn(page);
  await openCard(page);
  await expect(page.locator('img[src$="photo.png"]')).toHaveJSProperty('naturalWidth', 8);

  photoUrl = `${demo.url}/missing.png`;
  const failed = page.waitForResponse(photoUrl);
  await page.reload();
  await failed;
  await expect(page.locator('img[src$="missing.png"]')).toHaveCount(0);
  await expect(page.getByText('CR', { exact: true }).last()).toBeVisible();
});
