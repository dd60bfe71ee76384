import { expect, submitSignIn, test } from './support';
import { button } from './support/attendance';
import { openSection } from './support/campus';

test('a link opened while signed out waits for one sign-in, by someone who has its screen', async ({
  page,
}) => {
  const title = page.getByRole('heading', { level: 1 });
  async function signOut() {
    await openSection(page, 'Settings');
    await button(page, 'Sign out').click();
    await button(page.getByRole('dialog'), 'Sign out').click();
  }

  await page.goto('/app/courses/MAT120-1');
  await submitSignIn(page, 'teacher');
  await expect(title).toHaveText('Cálculo Diferencial');
  await button(page, 'Back').click();
  await expect(title).toHaveText('Hello, Camila');

  await signOut();
  await submitSignIn(page, 'teacher');
  await expect(title).toHaveText('Hello, Camila');

  await signOut();
  await page.goto('/app/courses/MAT120-1');
  await submitSignIn(page, 'official');
  await expect(title).toHaveText('Hello, Paulina');

  await signOut();
  await page.goto('/app/events');
  await submitSignIn(page, 'official');
  await expect(title).toHaveText('Events');
  await button(page, 'Back').click();
  await expect(title).toHaveText('Hello, Paulina');
});
