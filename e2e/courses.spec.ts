import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, signIn, test } from './support';

const mergedCard = (page: Page) => page.getByRole('button', { name: /Merged.*Cálculo Diferencial/ });
const studentRows = (page: Page) => page.getByRole('button', { name: /, .* \d+ of \d+/ });

async function openMergedCourse(page: Page) {
  await page.getByRole('tab', { name: 'Courses' }).click();
  await mergedCard(page).click();
  await expect(page.getByRole('tab', { name: 'Roster' })).toBeVisible();
}

test.beforeEach(({ page }) => signIn(page));

test('merged sections share a card that counts each student once, and earlier terms open', async ({
  page,
}) => {
  await page.getByRole('tab', { name: 'Courses' }).click();
  await expect(page.getByText('Primer semestre 2027 · 3 courses')).toBeVisible();
  await expect(mergedCard(page)).toHaveText(
    /72\sstudents.*Section 141\sstudents.*Section 232\sstudents.*Now/,
  );

  await page.getByRole('radio', { name: 'Segundo semestre 2026' }).click();
  await page.getByRole('button', { name: /MAT110.*No more classes/ }).click();
  await expect(studentRows(page).first()).toBeVisible();
});

test("the roster narrows by search, risk and section, and a student's sheet has their marks", async ({
  page,
  demo,
}) => {
  const teacher = await demo.as('teacher');
  const { students } = await teacher.get('/sections/MAT120-1/attendance');
  const atRisk = students.filter(
    (student: { atRisk: boolean; enrolled: boolean }) => student.atRisk && student.enrolled,
  );
  await openMergedCourse(page);

  await page.getByRole('searchbox').fill('alonso MUNOZ');
  await expect(studentRows(page)).toHaveText([/Muñoz Venegas, Alonso/]);
  await page.getByRole('checkbox', { name: 'ING104-2' }).click();
  await page.getByRole('button', { name: 'Show everyone' }).click();

  await page.getByRole('checkbox', { name: 'Below 75%' }).click();
  await expect(studentRows(page)).toHaveCount(atRisk.length);
  const [{ name, marks }] = atRisk;
  await page.getByRole('button', { name }).click();
  const absences = page.getByRole('dialog').getByRole('button', { name: /Absent$/ });
  await expect(absences).toHaveCount(marks.split('A').length - 1);
  await absences.first().click();
  await expect(page.getByRole('button', { name: /^Absent: /, pressed: true })).toHaveAccessibleName(
    `Absent: ${name}`,
  );
});

test("blocks open at today's week, and back works after a reload", async ({ page }) => {
  await openMergedCourse(page);
  await page.reload();
  await page.getByRole('tab', { name: 'Blocks' }).click();
  await expect(page.getByRole('heading', { name: 'This week' })).toBeInViewport();
  await page.getByRole('button', { name: 'Show 5 earlier weeks' }).click();
  await expect(page.getByRole('heading', { name: 'Week of 8 Mar' })).toBeInViewport();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Courses' })).toBeVisible();
});

test('a course never opened reads offline, where notifying and exporting wait', async ({
  page,
  setOffline,
}) => {
  await expect
    .poll(() => page.evaluate(() => Object.keys(sessionStorage).join()))
    .toMatch(/attendance.*MAT120-1/);
  await page.getByRole('tab', { name: 'Courses' }).click();
  await setOffline(true);
  await mergedCard(page).click();
  await expect(
    page.getByRole('status').filter({ hasText: /Offline · Last updated \d\d:\d\d/ }),
  ).toBeVisible();
  await expect(studentRows(page).first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Notify · Needs connection' })).toBeDisabled();
  await page.getByRole('button', { name: 'Export the register' }).click();
  await expect(page.getByRole('button', { name: /\.csv/ })).toBeDisabled();
});

test('the register downloads as CSV and as a workbook', async ({ page }) => {
  await openMergedCourse(page);
  async function download(extension: string) {
    await page.getByRole('button', { name: 'Export the register' }).click();
    const [file] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('button', { name: `.${extension}` }).click(),
    ]);
    expect(file.suggestedFilename()).toBe(`attendance_mat120-1_ing104-2_2027-04-14.${extension}`);
    await expect(page.getByRole('dialog')).toBeHidden();
    return readFile(await file.path(), 'utf8');
  }
  expect(await download('csv')).toMatch(/^\uFEFF.*Muñoz Venegas/s);
  expect(await download('xlsx')).toMatch(/^PK/);
});

test("a link to another teacher's course says so", async ({ page }) => {
  await page.goto('/app/courses/FIS130-3');
  await expect(page.getByText('This is not one of your courses')).toBeVisible();
});
