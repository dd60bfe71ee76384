import type { Page } from '@playwright/test';
import { expect, test, type Demo } from './support';

const section = (page: Page, name: string) => page.getByRole('region', { name });

async function startCode(demo: Demo) {
  const teacher = await demo.as('teacher');
  const [, block] = await teacher.get('/me/blocks?from=2027-04-14&to=2027-04-14');
  const { code } = await teacher.post(`/blocks/${block.id}/code`);
  return { code, present: async () => (await teacher.get(`/blocks/${block.id}`)).counts.present };
}

test('a visitor checks students in, and moves the clock until the code expires', async ({ page, demo }) => {
  const { code, present } = await startCode(demo);
  await page.goto('/demo/');
  const checkIn = section(page, 'A student checks in');
  await checkIn.getByLabel('Code').fill(code.toLowerCase());
  await checkIn.getByRole('button', { name: 'Check in', exact: true }).click();
  await expect(checkIn.getByRole('listitem')).toHaveText(/Muñoz Venegas, Alonso.*Checked in/);
  expect(await present()).toBe(1);

  await checkIn.getByRole('button', { name: 'Send classmates' }).click();
  await expect(checkIn.getByText('Checked in')).toHaveCount(10);
  expect(await present()).toBe(11);

  await page.getByRole('button', { name: '+15 min' }).click();
  await expect(page.getByText(/14 April 2027 at 10:1\d/)).toBeVisible();
  await checkIn.getByLabel('Student', { exact: true }).fill('20410002');
  await checkIn.getByRole('button', { name: 'Check in', exact: true }).click();
  await expect(checkIn.getByRole('listitem')).toHaveText(/Code expired/);

  await page.getByLabel('Date and time').fill('2027-05-03T16:30');
  await page.getByRole('button', { name: 'Set the clock' }).click();
  await expect(page.getByText(/3 May 2027 at 16:3\d/)).toBeVisible();
});

test('a mistake is explained beside the form', async ({ page, allowError }) => {
  allowError(/status of 404/);
  await page.goto('/demo/');
  const checkIn = section(page, 'A student checks in');
  await checkIn.getByLabel('Code').fill('ABCDEF');
  await checkIn.getByLabel('Student', { exact: true }).fill('nobody');
  await checkIn.getByRole('button', { name: 'Check in', exact: true }).click();
  await expect(checkIn.getByRole('alert')).toHaveText('No student has that username or id');
});

test('an alert arrives by itself, as text, and a retry reaches the students missed', async ({
  page,
  demo,
}) => {
  await page.goto('/demo/');
  const alerts = section(page, 'Alerts that students received');
  const choose = (behaviour: string) =>
    Promise.all([page.waitForResponse(/behaviour/), alerts.getByRole('combobox').selectOption(behaviour)]);
  await choose('rejecting');
  const teacher = await demo.as('teacher');
  await teacher.post('/alerts', {
    ...{ id: crypto.randomUUID(), category: 'material', sectionIds: ['MAT235-1'] },
    ...{ title: 'Guía <b>3</b>', body: 'Ya está en el aula virtual' },
  });
  await expect(alerts.getByRole('listitem')).toHaveText(/Guía <b>3<\/b>.*Reached 12 of 25.*aula virtual/);

  await choose('working');
  await page.getByRole('button', { name: '+5 min' }).click();
  await expect(alerts.getByRole('listitem').first()).toContainText('Reached 13 of 13');
});
