import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, signIn, submitSignIn, test } from './support';
import { button } from './support/attendance';
import { expireSession } from './support/session';

async function write(page: Page, course: RegExp) {
  await signIn(page);
  await page.getByRole('tab', { name: 'Courses' }).click();
  await button(page, course).first().click();
  await button(page, 'Notify students').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('No class');
  await page.getByRole('textbox', { name: 'Message' }).fill('We will make it up next week.');
}

async function reviewCancellation(page: Page) {
  await page.getByRole('radio', { name: 'Cancellation' }).click();
  await button(page, 'Choose a class').click();
  await button(page, /Tuesday 20 April|Monday 19 April/)
    .first()
    .click();
  await button(page, 'Review and send').click();
}

test('check 9: a cancellation reaches 25 students and cancels the block', async ({ page }) => {
  await write(page, /Ecuaciones Diferenciales/);
  await reviewCancellation(page);
  await button(page, 'Send').click();
  await expect(page.getByRole('status').filter({ hasText: 'Recipients' })).toHaveText(
    'Recipients25Delivered25Failed0',
  );
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Timetable' }).click();
  await button(page, 'Next week').click();
  await expect(button(page, /MAT235.*(19|20) April.*Cancelled/)).toBeVisible();
});

test('a merged course offers only the section taught, and names the one not told', async ({ page }) => {
  await write(page, /Cálculo Diferencial/);
  await expect(page.getByRole('checkbox')).toHaveText([/MAT120-1/]);
  await reviewCancellation(page);
  await expect(page.getByRole('dialog')).toContainText('also holds for ING104-2');
  await button(page, 'Send').click();
  await expect(page.getByRole('heading', { name: 'Alert sent' })).toBeVisible();
  await expect(page.getByText(/also holds for ING104-2/)).toBeVisible();
});

test('sending needs a connection, and the daily limit keeps the text', async ({
  page,
  demo,
  setOffline,
  allowError,
}) => {
  allowError(/429/);
  const teacher = await demo.as('teacher');
  const { id } = (await teacher.get('/sections')).find(({ code }) => code === 'MAT235');
  for (let sent = 0; sent < 10; sent++) {
    await teacher.post('/alerts', {
      id: randomUUID(),
      category: 'other',
      title: 'A',
      body: 'B',
      sectionIds: [id],
    });
  }
  await write(page, /Ecuaciones Diferenciales/);
  await setOffline(true);
  await expect(button(page, 'Needs connection')).toBeDisabled();
  await setOffline(false);
  await button(page, 'Review and send').click();
  await button(page, 'Send').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('10');
  await button(page, 'Keep writing').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('No class');
});

test('an alert outlives an expired session, and its summary counts those not reached', async ({
  page,
  demo,
  allowError,
}) => {
  allowError(/status of 401/);
  await demo.anonymous.put('/demo/behaviour/push', { behaviour: 'rejecting' });
  await write(page, /Ecuaciones Diferenciales/);
  await expireSession(page);
  await submitSignIn(page, 'teacher');
  await button(page, 'Review and send').click();
  await expect(page.getByRole('dialog')).toContainText('We will make it up next week.');
  await button(page, 'Send').click();
  await expect(page.getByRole('status').filter({ hasText: 'Recipients' })).toHaveText(
    'Recipients25Delivered12Failed13',
  );
  await expect(page.getByText('Failed deliveries are tried again for a day.')).toBeVisible();
});
