import { expect, signIn, submitSignIn, test } from './support';

test("check 1: an academic signs in to today's blocks and a Courses tab", async ({ page }) => {
  await signIn(page);
  await expect(page.getByRole('heading', { name: 'Hello, Camila' })).toBeVisible();
  await expect(page.getByText('Wednesday 14 April')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Now · Block 2 · 09:50–11:10.*Cálculo Diferencial/ }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /08:15.*Ecuaciones Diferenciales.*Closed/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /13:45.*Estadística.*Scheduled/ })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([/Home/, /ID card/, /News/, /Courses/, /Timetable/]);
});

test('check 2: an official gets no teaching screen, by tab or by link', async ({ page, demo }) => {
  const teacher = await demo.as('teacher');
  const [block] = await teacher.get('/me/blocks?from=2027-04-14&to=2027-04-14');
  await signIn(page, 'official');
  await expect(page.getByRole('tab')).toHaveText([/Home/, /ID card/, /News/]);

  for (const path of ['courses', 'timetable', 'courses/MAT120-1', `blocks/${block.id}`]) {
    await page.goto(`/app/${path}`);
    await expect(page.getByRole('heading', { name: 'Hello, Paulina' })).toBeVisible();
  }
});

test('sign-in says what went wrong, and keeps what was typed', async ({ page, allowError, setOffline }) => {
  allowError(/status of 40[13]/);
  await page.goto('/app/');
  await expect(page.getByText('Demo', { exact: true })).toBeVisible();
  await submitSignIn(page, ' ', '');
  await expect(page.getByRole('alert')).toHaveText(['Enter your username', 'Enter your password']);

  await submitSignIn(page, 'teacher', 'wrong');
  await expect(page.getByRole('alert')).toContainText('Wrong username or password');
  await submitSignIn(page, 'student');
  await expect(page.getByRole('alert')).toContainText('Not a staff account');

  await setOffline(true);
  await submitSignIn(page, ' Teacher ');
  await expect(page.getByRole('alert')).toContainText('Connection needed for first sign-in');
  await setOffline(false);
  await page.getByLabel('Password', { exact: true }).press('Enter');
  await expect(page.getByRole('heading', { name: 'Hello, Camila' })).toBeVisible();
});

test('the chosen language outlives sign-out, and the cached courses do not', async ({ page }) => {
  const stored = () => page.evaluate(() => JSON.stringify([{ ...sessionStorage }, { ...localStorage }]));
  await signIn(page);
  await expect.poll(stored).toContain('Diferencial');
  await page.getByRole('button', { name: 'More sections' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByRole('button', { name: 'Cerrar sesión' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cerrar sesión' }).click();
  await expect(page.getByRole('heading', { name: 'Iniciar sesión' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Iniciar sesión' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  expect(await stored()).not.toContain('Diferencial');
});

test.describe('on a Spanish phone in Tokyo', () => {
  test.use({ locale: 'es-CL', timezoneId: 'Asia/Tokyo' });

  test("Home shows the university's day, and the next class once the last has ended", async ({
    page,
    demo,
  }) => {
    await demo.moveClock('2027-04-14T23:00:00-04:00');
    await page.goto('/app/');
    await page.getByLabel('Usuario institucional').fill('teacher');
    await page.getByLabel('Contraseña', { exact: true }).fill('demo');
    await page.getByRole('button', { name: 'Iniciar sesión' }).click();
    await expect(page.getByText('Miércoles 14 de abril')).toBeVisible();
    await expect(page.getByText(/^Próxima · /)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Iniciar código' })).toBeHidden();
  });
});
