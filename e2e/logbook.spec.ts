import type { Page } from '@playwright/test';
import { expect, signIn, START, submitSignIn, test } from './support';
import { button } from './support/attendance';
import { expireSession } from './support/session';

const topic = (page: Page) => page.getByRole('textbox', { name: 'Topic' });
const card = (page: Page) => button(page, /Separable equations/);

async function openEditor(page: Page) {
  await page.getByRole('tab', { name: 'Timetable' }).click();
  await button(page, /MAT235.*Wednesday 14 April/).click();
  await button(page, 'Add logbook entry').click();
}

async function saveAndShowLogbook(page: Page) {
  await topic(page).fill('Separable equations');
  await page.getByRole('textbox', { name: 'Activities' }).fill('Worked examples');
  await button(page, 'Save').click();
  await expect(card(page)).toContainText(/Pending|Synced|Failed/);
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Courses' }).click();
  await button(page, /Ecuaciones Diferenciales/)
    .first()
    .click();
  await page.getByRole('tab', { name: 'Logbook' }).click();
}

test.beforeEach(async ({ page }) => {
  const fetchedAhead = page.waitForResponse(/\/attendance$/);
  await signIn(page);
  await fetchedAhead;
  await openEditor(page);
});

test('check 8: an entry saved offline is pending, then synced with a reference', async ({
  page,
  setOffline,
}) => {
  await setOffline(true);
  await saveAndShowLogbook(page);
  await expect(card(page)).toContainText('Pending');
  const persisted = await page.evaluate(() => Object.values(localStorage).join());
  expect(persisted).toContain('Separable equations');
  expect(persisted, 'names in the queue').not.toContain('Camila');
  await setOffline(false);
  await expect(card(page)).toContainText(/Synced.*Portal reference LC-/);
});

test("a rejected entry shows the portal's reason, and syncs after an edit", async ({ page, demo }) => {
  await demo.anonymous.put('/demo/behaviour/portal', { behaviour: 'rejecting' });
  await saveAndShowLogbook(page);
  await expect(card(page)).toContainText(/Failed.*está cerrado/);
  await demo.anonymous.put('/demo/behaviour/portal', { behaviour: 'working' });
  await card(page).click();
  await button(page, 'Edit').click();
  await expect(page.getByRole('textbox', { name: 'Activities' })).toHaveValue('Worked examples');
  await topic(page).fill('Separable equations II');
  await button(page, 'Save').click();
  await expect(card(page)).toContainText(/Synced.*equations II/);
});

test('an edit that arrives after the 7 days is refused and keeps its text', async ({
  page,
  demo,
  setOffline,
  allowError,
}) => {
  allowError(/409/);
  await saveAndShowLogbook(page);
  await expect(card(page)).toContainText('Synced');
  await card(page).click();
  await setOffline(true);
  await button(page, 'Edit').click();
  await topic(page).fill('Separable equations, late');
  await button(page, 'Save').click();
  await demo.moveClock(Date.parse(START) + 8 * 86_400_000);
  await setOffline(false);
  await expect(card(page)).toContainText(/Failed.*equations, late/);
  await expect(button(page, 'Edit')).toBeHidden();
  await button(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(card(page)).toContainText('Synced');
});

test('the editor holds its limits, and asks before it drops text', async ({ page }) => {
  await button(page, 'Save').click();
  await expect(page.getByText('This field is required')).toBeVisible();
  await topic(page).fill('x'.repeat(201));
  await expect(page.getByText('Use at most 200 characters')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep writing').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(topic(page)).toHaveValue('x'.repeat(201));
  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await expect(topic(page)).toBeHidden();
  await expect(button(page, 'Add logbook entry')).toBeVisible();
});

test('text outlives an expired session, and comes back to its author alone', async ({ page, allowError }) => {
  allowError(/status of 401/);
  await topic(page).fill('Separable equations');
  await expireSession(page);
  expect(await page.evaluate(() => Object.values(localStorage).join())).not.toContain('Separable');
  await page.reload();
  await submitSignIn(page, 'coteacher');
  await expect(page.getByRole('heading', { name: /^Hello/ })).toBeVisible();
  await expireSession(page);

  await submitSignIn(page, 'teacher');
  await expect(topic(page)).toHaveValue('Separable equations');
  await button(page, 'Save').click();
  await expect(card(page)).toContainText('Synced');
  await button(page, 'Done').click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Hello, Camila' })).toBeVisible();
});

test('text outlives a reload, in one editor', async ({ page }) => {
  await topic(page).fill('Separable equations');
  page.once('dialog', (question) => question.accept());
  await page.reload();
  await expect(topic(page)).toHaveValue('Separable equations');
  await button(page, 'Save').click();
  await button(page, 'Done').click();
  await expect(page.getByRole('heading', { name: 'Hello, Camila' })).toBeVisible();
});

test("a co-teacher reads another's entry, and cannot edit it", async ({ page, demo, allowError }) => {
  allowError(/status of 401/);
  const [entry] = await (await demo.as('teacher')).get('/logbook?sectionId=MAT120-1');
  await expireSession(page);
  await submitSignIn(page, 'coteacher');
  await page.getByRole('tab', { name: 'Courses' }).waitFor();
  await page.goto(`/app/blocks/${entry.blockId}/logbook`);
  await page.getByRole('button', { name: entry.topic }).click();
  await expect(page.getByText(entry.activities)).toBeVisible();
  await expect(page.getByText(entry.authorName)).toBeVisible();
  await expect(page.getByText('Only its author can edit this entry.')).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);

  await page.goto(`/app/blocks/${entry.blockId}/logbook?entryId=${entry.id}`);
  await expect(topic(page)).toHaveValue(entry.topic);
  await expect(topic(page)).not.toBeEditable();
  await expect(button(page, 'Save')).toBeDisabled();
});
