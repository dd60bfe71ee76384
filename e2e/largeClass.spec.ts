import { expect, signIn, test } from './support';
import { button, findBlock, mark, rowOf } from './support/attendance';

test('the few missing from a class of 300 are marked without a search, and Home asks to close it', async ({
  page,
  demo,
}) => {
  await demo.moveClock('2027-04-14T13:50:00-04:00');
  const { api, path, students, read } = await findBlock(demo, 4);
  const missing = [students[40], students[150], students[299]];
  const [flatBattery, late, away] = missing;
  const marks = students
    .filter((row) => !missing.includes(row))
    .map(({ studentId }) => ({ studentId, status: 'present' }));
  await api.put(`${path}/marks`, { marks });
  const toggles = page.getByRole('button', { name: /^Present: / });
  await signIn(page);

  await test.step('from the code’s side', async () => {
    await button(page, 'Start code').click();
    await page.getByRole('radio', { name: 'Not yet 3' }).click();
    await page.getByRole('button', { name: flatBattery.name }).click();
    await mark(page, flatBattery, 'Present');
    await expect(page.getByRole('dialog')).toContainText('Camila Riquelme');
    await button(page, 'Done').click();
    await expect(page.getByRole('radio', { name: 'Not yet 2' })).toBeVisible();
  });

  await test.step('after the class, where a marked row stays in its place', async () => {
    await demo.moveClock('2027-04-14T15:10:00-04:00');
    await button(page, 'Back').click();
    await page.getByRole('button', { name: /ended at 15:05/ }).click();
    await page.getByRole('radio', { name: 'Not yet' }).click();
    await mark(page, late, 'Present');
    await expect(page.getByText('1 left')).toBeVisible();
    await expect(toggles).toHaveCount(2);
    await button(page, 'Close attendance').click();
    await button(page, 'Close and mark 1 absent').click();
  });

  await page.getByRole('radio', { name: 'Absent' }).click();
  await expect(toggles).toHaveCount(1);
  await expect(rowOf(page, away)).toContainText('Absent (at closing)');
  expect(await read()).toMatchObject({ state: 'closed', counts: { present: 299, absent: 1 } });
  await button(page, 'Back').click();
  await expect(page.getByText('Hello, Camila')).toBeVisible();
  await expect(page.getByText(/ended at/)).toHaveCount(0);
});
