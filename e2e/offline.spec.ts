import type { Page } from '@playwright/test';
import { expect, signIn, START, submitSignIn, test } from './support';
import { button, findBlock, mark, queueRows, readCode, rowOf, waitUntilStored } from './support/attendance';

/** The server's routes, but not the app's own files, which a phone has installed. */
const api = (url: URL) => !url.pathname.startsWith('/app/');
const cutApi = (page: Page) => page.route(api, (route) => route.abort('internetdisconnected'));

test.beforeEach(({ allowError }) => allowError(/net::ERR_INTERNET_DISCONNECTED/));

test.describe('a phone set to Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test("and 10 minutes fast shows Santiago's day and times, and a full countdown", async ({ page, demo }) => {
    // In Tokyo it is already Thursday.
    await demo.moveClock('2027-04-14T13:50:00-04:00');
    await page.clock.install({ time: Date.parse('2027-04-14T14:00:00-04:00') });
    await signIn(page);
    await expect(page.getByText('Wednesday 14 April')).toBeVisible();
    await button(page, 'Start code').click();
    await expect(page.getByRole('timer')).toHaveText(/Expires in (15:00|14:[3-5]\d)/);
    await expect(page.getByText(/^Wed 14 Apr · 13:45–15:05/)).toBeVisible();
    const [student] = (await findBlock(demo, 4)).students;
    await demo.checkIn(student.studentId, await readCode(page));
    await expect(page.getByRole('button', { name: student.name })).toContainText(/13:5\d/);
  });
});

test('marks on a block never opened outlive a restart and an expired session', async ({
  page,
  demo,
  allowError,
}) => {
  allowError(/401/);
  const { api: teacher, path, students, statuses } = await findBlock(demo);
  const five = students.slice(0, 5);
  await signIn(page);
  await waitUntilStored(page);
  await cutApi(page);
  await button(page, 'Manual').click();
  for (const student of five) await mark(page, student, 'Present');
  await page.reload();
  await expect(page.getByText('Offline · 5 marks saved on this phone')).toBeVisible();
  await expect(rowOf(page, five[0])).toContainText('Present · waiting to send');
  await expect(button(page, 'Close · Needs connection')).toBeDisabled();
  expect((await queueRows(page)).join()).not.toContain(five[0].name);

  const leaver = five[4];
  const rows = (await teacher.get(`/sections/${leaver.sectionIds[0]}/roster`)).flatMap(
    ({ studentId, enrolments }) =>
      enrolments.map(({ sectionId, from }) => [
        sectionId,
        studentId,
        from,
        studentId === leaver.studentId ? '2027-04-13' : '',
      ]),
  );
  const files = new FormData();
  files.append('files', new Blob([['section_id,student_id,from,to', ...rows].join('\n')]), 'enrolments.csv');
  await (await demo.asAdmin()).post('/admin/import', files);

  await demo.moveClock(Date.parse(START) + 24 * 3_600_000);
  await page.evaluate(() => {
    const key = 'university-staff/personal/secret';
    const secret = JSON.parse(sessionStorage[key]);
    sessionStorage[key] = JSON.stringify({ ...secret, token: 'expired', refreshToken: 'expired' });
  });
  await page.goto('/app/');
  await page.unrouteAll();
  await submitSignIn(page, 'teacher');
  await page.getByRole('button', { name: /1 mark was not accepted/ }).click();
  await expect(page.getByRole('alert')).toContainText(`Not enrolled in this class ${leaver.name}`);
  expect(await statuses(5)).toEqual(['present', 'present', 'present', 'present', null]);
  expect(await teacher.get(`${path}/history`)).toHaveLength(4);
  await button(page, 'Dismiss').click();
  await expect.poll(() => queueRows(page)).toEqual([]);
});

test('Wi-Fi that answers with HTML, or not at all, empties no queue and signs nobody out', async ({
  page,
  demo,
  allowError,
}) => {
  allowError(/401/);
  const { students, statuses } = await findBlock(demo);
  await signIn(page);
  await button(page, 'Manual').click();
  await expect(button(page, 'Close attendance')).toBeEnabled();

  for (const [index, status] of [200, 401, null].entries()) {
    await page.route(
      api,
      (route) => status && route.fulfill({ status, contentType: 'text/html', body: '<h1>Wi-Fi</h1>' }),
    );
    await mark(page, students[index], 'Absent');
    await expect(page.getByText('Offline · 1 mark saved on this phone')).toBeVisible({ timeout: 40_000 });
    expect([(await queueRows(page)).length, (await statuses(3))[index]]).toEqual([1, null]);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await expect(page.getByText('Back online · nothing left to send')).toBeVisible();
  }
  expect(await statuses(3)).toEqual(['absent', 'absent', 'absent']);
});

test("a second person neither sees nor sends the first one's marks", async ({ page, demo }) => {
  const { students, statuses } = await findBlock(demo);
  const signOut = async () => {
    await page.goto('/app/settings');
    await button(page, 'Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  };
  await signIn(page);
  await waitUntilStored(page);
  await cutApi(page);
  await button(page, 'Manual').click();
  await mark(page, students[0], 'Absent');
  await signOut();
  await page.unrouteAll();

  await submitSignIn(page, 'coteacher');
  await button(page, 'Manual').click();
  await mark(page, students[1], 'Present');
  await expect.poll(() => statuses(2)).toEqual([null, 'present']);
  await expect(rowOf(page, students[0])).toContainText('Unmarked');
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain('Ecuaciones Diferenciales');

  await signOut();
  await submitSignIn(page, 'teacher');
  await expect.poll(() => statuses(2)).toEqual(['absent', 'present']);
});

test("marks that waited replace the absences of a co-teacher's close", async ({ page, demo, setOffline }) => {
  const { path, students, read, statuses } = await findBlock(demo);
  await signIn(page);
  await waitUntilStored(page);
  await setOffline(true);
  await button(page, 'Manual').click();
  await mark(page, students[0], 'Justified');
  await button(page, 'Mark the remaining 71 present').click();
  const coteacher = await demo.as('coteacher');
  await coteacher.post(`${path}/open`, { mode: 'manual' });
  expect((await coteacher.post(`${path}/close`)).counts.absent).toBe(72);

  await setOffline(false);
  await expect.poll(async () => (await read()).counts.absent).toBe(0);
  expect(await statuses(2)).toEqual(['justified', 'present']);
  await expect(page.getByText('Closed. You can still correct a mark.')).toBeVisible();
  await expect(page.getByText('71 present', { exact: true })).toBeVisible();
});

test('one tap for a code outlasts a dropped connection, and so does the live count', async ({
  page,
  demo,
  setOffline,
}) => {
  const { students } = await findBlock(demo);
  await signIn(page);
  await waitUntilStored(page);
  await page.route('**/open', (route) => route.abort('internetdisconnected'), { times: 1 });
  await button(page, 'Start code').click();
  const code = await readCode(page);
  await setOffline(true);
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await demo.checkIn(students[0].studentId, code);
  await setOffline(false);
  await expect(page.getByRole('heading', { name: '1 of 72 present' })).toBeVisible();
});
