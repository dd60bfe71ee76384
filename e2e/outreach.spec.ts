import type { Page } from '@playwright/test';
import { expect, signIn, test } from './support';
import { button } from './support/attendance';
import { openSection } from './support/campus';

const activity = {
  title: 'Trial fair',
  start: '2027-04-14T15:00:00-04:00',
  end: '2027-04-14T17:30:00-04:00',
  place: 'Main square',
  capacity: 1,
};

const fair = (page: Page) => page.getByRole('button', { name: /Trial fair/ });

async function openFair(page: Page) {
  await signIn(page, 'official');
  await openSection(page, 'Outreach');
  await page.getByRole('tab', { name: 'Available' }).click();
  await fair(page).click();
}

test('Join moves an activity to Mine, and Leave gives the place back', async ({ page, demo, setOffline }) => {
  await (await demo.asAdmin()).post('/admin/outreach', activity);
  await openFair(page);
  await expect(page.getByText('15:00 – 17:30')).toBeVisible();
  await button(page, 'Join').click();
  await expect(page.getByText('1 of 1 place taken')).toBeVisible();

  await button(page, 'Back').click();
  await expect(fair(page)).toHaveCount(0);
  await page.getByRole('tab', { name: 'Mine' }).click();
  await fair(page).click();
  await button(page, 'Leave').click();
  await expect(page.getByText('0 of 1 place taken')).toBeVisible();

  await setOffline(true);
  await expect(button(page, 'Join')).toBeDisabled();
  await expect(page.getByText('Needs connection')).toBeVisible();
});

test('check 12: joining a full activity says "No places left" and changes nothing', async ({
  page,
  demo,
  allowError,
}) => {
  allowError(/409/);
  const { id } = await (await demo.asAdmin()).post('/admin/outreach', activity);
  await (await demo.as('teacher')).post(`/outreach/${id}/join`);
  await openFair(page);
  await button(page, 'Join').click();

  await expect(page.getByRole('alert')).toContainText('No places left');
  await expect(button(page, 'Join')).toBeEnabled();
  const seenBy = async (username: string) => (await demo.as(username)).get('/outreach');
  expect(await seenBy('official')).toContainEqual(expect.objectContaining({ id, joined: false }));
  expect(await seenBy('teacher')).toContainEqual(expect.objectContaining({ id, joined: true }));
});
