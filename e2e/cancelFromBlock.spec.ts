import { expect, signIn, test } from './support';
import { button } from './support/attendance';

test('a block that has not opened leads to its own cancellation', async ({ page }) => {
  await signIn(page);
  await button(page, /13:45.*Estadística/).click();
  await expect(page.getByRole('heading', { name: 'Introducción a la Estadística' })).toBeVisible();
  await button(page, 'Cancel this class').click();
  await expect(page.getByRole('radio', { checked: true })).toHaveText(['Cancellation', 'Wed 14 Apr · 13:45']);
});
