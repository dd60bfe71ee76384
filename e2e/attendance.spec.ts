import { expect, signIn, START, test } from './support';
import { button, codeOnScreen, findBlock, mark, readCode, rowOf } from './support/attendance';

const MINUTE = 60_000;
const afterStart = (minutes: number) => Date.parse(START) + minutes * MINUTE;

test('the main job: one tap to a code, a check-in, a new code, a mark by hand, and closing', async ({
  page,
  demo,
}) => {
  const { students, read } = await findBlock(demo);
  const [first, second, third] = students;
  await signIn(page);
  await page.getByRole('tab', { name: 'Courses' }).click();
  await expect(page.getByText('Merged').filter({ visible: true }).first()).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, 'Start code').click();
  const code = await readCode(page);
  expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);

  await test.step('check 4: a check-in appears by itself', async () => {
    await demo.checkIn(first.studentId, code);
    await expect(page.getByRole('button', { name: first.name })).toContainText('Present (code)');
    await expect(page.getByRole('heading', { name: '1 of 72 present' })).toBeVisible();
  });
  await button(page, 'Regenerate code').click();
  await expect(codeOnScreen(page)).not.toHaveText(code);
  await expect(demo.checkIn(second.studentId, code)).rejects.toThrow('Code expired');

  await page.getByRole('tab', { name: 'Manual' }).click();
  await mark(page, second, 'Justified');
  await button(page, 'Close attendance').click();
  await button(page, 'Close and mark 70 absent').click();
  await expect(rowOf(page, third)).toContainText('Absent (at closing)');
  expect(await read()).toMatchObject({ state: 'closed', counts: { present: 1, justified: 1, absent: 70 } });
});

test('check 4: check-ins move the count and the filters, and a shared device is flagged', async ({
  page,
  demo,
}) => {
  const { students } = await findBlock(demo);
  await signIn(page);
  await button(page, 'Start code').click();
  const code = await readCode(page);
  for (const { studentId } of students.slice(0, 2)) await demo.checkIn(studentId, code, 'one-phone');
  await expect(page.getByText('Present (code)')).toHaveCount(2);
  await expect(page.getByText('Shared device', { exact: true })).toHaveCount(2);
  await demo.checkIn(students[9].studentId, code, 'own-phone');
  await expect(page.getByText('Present (code)')).toHaveCount(3);
  await page.getByRole('radio', { name: 'Shared device 2' }).click();
  await expect(page.getByText('Present (code)')).toHaveCount(2);
  await page.getByRole('radio', { name: 'Not yet 69' }).click();
  await expect(page.getByText('Present (code)')).toHaveCount(0);

  await button(page, 'Projector view').click();
  await demo.checkIn(students[2].studentId, code);
  await expect(page.getByRole('dialog')).toContainText('4 of 72 present');
  for (const { name } of students.slice(0, 4))
    await expect(page.getByText(name).filter({ visible: true })).toHaveCount(0);
});

test('check 5: an old or expired code is refused, a reload issues none, and one tap does', async ({
  page,
  demo,
}) => {
  const { students, read } = await findBlock(demo);
  await signIn(page);
  await button(page, 'Start code').click();
  const old = await readCode(page);
  await button(page, 'Regenerate code').click();
  await expect(codeOnScreen(page)).not.toHaveText(old);
  await expect(demo.checkIn(students[0].studentId, old)).rejects.toThrow('Code expired');

  await demo.moveClock(afterStart(30));
  await expect(page.getByText('Code expired')).toBeVisible();
  await page.reload();
  await expect(button(page, /^(New|Start) code$/)).toBeVisible();
  expect((await read()).code).toBeNull();
  await button(page, /^(New|Start) code$/).click();
  expect(await readCode(page)).toBe((await read()).code.code);
});

test('check 6: closing names the three unmarked and makes them absent; reopening frees them', async ({
  page,
  demo,
}) => {
  const { students, read, statuses } = await findBlock(demo);
  await signIn(page);
  await button(page, 'Manual').click();
  await button(page, 'Mark the remaining 72 present').click();
  for (const student of students.slice(0, 3)) await mark(page, student, 'Present');
  await button(page, 'Close attendance').click();
  for (const { name } of students.slice(0, 3)) await expect(page.getByRole('dialog')).toContainText(name);
  await button(page, 'Close and mark 3 absent').click();
  await expect(page.getByText('Closed. You can still correct a mark.')).toBeVisible();
  expect([(await read()).state, await statuses(4)]).toEqual([
    'closed',
    ['absent', 'absent', 'absent', 'present'],
  ]);

  await button(page, 'Reopen · until 11:10').click();
  await expect(page.getByText('3 left')).toBeVisible();
});

test('check 7: a block that ended two hours ago with no marks has an alert until it is closed', async ({
  page,
  demo,
}) => {
  await demo.moveClock('2027-04-14T13:11:00-04:00');
  await signIn(page);
  await page.getByRole('tab', { name: 'News' }).click();
  const alert = page.getByRole('button', { name: /Incomplete attendance: Cálculo Diferencial Wed 14 Apr/ });
  await expect(alert).toBeVisible();
  await page.goto(`/app${(await findBlock(demo)).path}`);
  await button(page, 'Close attendance').click();
  await expect(page.getByText('Nobody has a mark. The whole class will be absent.')).toBeVisible();
  await button(page, 'Close and mark 72 absent').click();
  await expect(page.getByText('72 absent', { exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'News' }).click();
  await expect(page.getByRole('button', { name: /Incomplete attendance:/ })).toHaveCount(2);
  await expect(alert).toHaveCount(0);
});

test('a class of 300 is marked and closed in four taps', async ({ page, demo }) => {
  await demo.moveClock('2027-04-14T13:50:00-04:00');
  await signIn(page);
  await button(page, 'Manual').click();
  await button(page, 'Mark the remaining 300 present').click();
  await button(page, 'Close attendance').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close attendance' }).click();
  await expect(page.getByText('Attendance saved and closed')).toBeVisible();
  expect(await (await findBlock(demo, 4)).read()).toMatchObject({
    state: 'closed',
    counts: { present: 300 },
  });
});

test("two teachers see each other's marks, and an undo spares the other's", async ({
  page,
  demo,
  context,
}) => {
  const { students, statuses } = await findBlock(demo);
  const other = await context.newPage();
  await signIn(other, 'coteacher');
  await button(other, 'Manual').click();
  await signIn(page);
  await button(page, 'Manual').click();
  await button(page, 'Mark the remaining 72 present').click();
  await expect(other.getByText('72 present', { exact: true })).toBeVisible();
  await mark(other, students[0], 'Justified');
  await expect(rowOf(page, students[0])).toContainText('Justified');
  await button(page, 'Undo').click();
  await expect(other.getByText('71 left')).toBeVisible();
  expect(await statuses(2)).toEqual(['justified', null]);

  await rowOf(page, students[0]).getByRole('button', { name: 'Show history' }).click();
  await expect(page.getByRole('dialog')).toContainText(/Andrés Millán.*Justified.*Camila Riquelme.*Present/);
});

test('a double block copies from its first half, but no absence', async ({ page, demo }) => {
  await demo.moveClock('2027-04-19T11:00:00-04:00');
  const [firstHalf, secondHalf] = [
    await findBlock(demo, 2, '2027-04-19'),
    await findBlock(demo, 3, '2027-04-19'),
  ];
  const marks = ['present', 'absent', 'justified'].map((status, index) => ({
    studentId: firstHalf.students[index].studentId,
    status,
  }));
  await firstHalf.api.put(`${firstHalf.path}/marks`, { marks });
  await signIn(page);
  await page.goto(`/app${secondHalf.path}`);
  await expect(page.getByText('Attendance opens at 11:15.')).toBeVisible();
  await demo.moveClock('2027-04-19T11:30:00-04:00');
  await page.goto(`/app${secondHalf.path}?mode=manual`);
  await button(page, 'Copy from the previous block').click();
  await expect.poll(() => secondHalf.statuses(3)).toEqual(['present', null, 'justified']);
});

test('the keyboard reaches every student in order, and marks with the space bar', async ({ page, demo }) => {
  const { students, statuses } = await findBlock(demo);
  await signIn(page);
  await button(page, 'Manual').click();
  await button(page, `Present: ${students[0].name}`).focus();
  for (const { name } of students.slice(0, 40)) {
    await expect(button(page, `Present: ${name}`)).toBeFocused();
    await page.keyboard.press('Space');
    for (let control = 0; control < 4; control++) await page.keyboard.press('Tab');
  }
  await expect.poll(() => statuses(41)).toEqual([...Array(40).fill('present'), null]);
});

test('a merged class that one teacher cancelled lets the other tell their own section', async ({
  page,
  demo,
}) => {
  const { api, path, read } = await findBlock(demo, 2, '2027-04-19');
  const alert = { category: 'cancellation', title: 'No class', body: 'Sorry', sectionIds: ['MAT120-1'] };
  await api.post('/alerts', { ...alert, id: crypto.randomUUID(), blockId: (await read()).id });
  await signIn(page, 'coteacher');
  await page.goto(`/app${path}`);
  await button(page, 'Notify students').click();
  await expect(page.getByRole('radio', { name: 'Cancellation' })).toBeChecked();
  await expect(page.getByRole('checkbox')).toHaveText([/ING104-2/]);
  await expect(button(page, /Monday 19 April/)).toBeVisible();
});
