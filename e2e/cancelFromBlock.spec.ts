import { expect, signIn, test } from './support';
import { button } from './support/attendance';

test('a block that has not opened leads to its own cancellation', async ({ page }) => {
  await signIn(page);
  await button(page, /13:45.*Estadística/).click();
  await expect(page.getByRole('heading', { name: 'Introducción a la Estadística' })).toBeVisible();
  await button(page, 'Cancel this class').click();
  await expect(page.getByRole('radio', { checked: true })).toHaveText('Cancellation');
  await expect(button(page, /Wednesday 14 April.*13:45–/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(
    'There is no Introducción a la Estadística class on Wednesday 14 April at 13:45.',
  );
});
