import { expect, signIn, START, test } from './support';
import { button, findBlock, mark, waitUntilStored } from './support/attendance';

test('a class that a co-teacher closes leaves Home by itself', async ({ page, demo }) => {
  const { path, students } = await findBlock(demo);
  await page.clock.install({ time: START });
  await signIn(page);
  await expect(button(page, 'Start code')).toBeVisible();
  const coteacher = await demo.as('coteacher');
  await coteacher.put(`${path}/marks`, { marks: [{ studentId: students[0].studentId, status: 'present' }] });
  await coteacher.post(`${path}/close`);
  await page.clock.fastForward('01:01');
  await expect(page.getByRole('button', { name: /1 of 72 present.*Closed/ })).toBeVisible();
});

test('marks that wait for a connection are counted on Home until they are sent', async ({
  page,
  demo,
  setOffline,
}) => {
  const { students, statuses } = await findBlock(demo);
  await signIn(page);
  await waitUntilStored(page);
  await setOffline(true);
  await button(page, 'Manual').click();
  await mark(page, students[0], 'Absent');
  await mark(page, students[0], 'Present');
  await mark(page, students[1], 'Present');
  await button(page, 'Back').click();
  const notice = page.getByText('2 marks are saved on this phone');
  await expect(notice).toBeVisible();
  await setOffline(false);
  await expect(notice).toBeHidden();
  expect(await statuses(2)).toEqual(['present', 'present']);
});

test('a class that was never held is cancelled, and nobody is absent', async ({ page, demo }) => {
  const { read } = await findBlock(demo, 3, '2027-04-13');
  await signIn(page);
  await button(page, '2 blocks have incomplete attendance').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Tue 13 Apr/ })
    .click();
  await button(page, 'Close attendance').click();
  await button(page, 'Not held? Cancel the class').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('No class on Tuesday');
  await page.getByRole('textbox', { name: 'Message' }).fill('We will make it up.');
  await button(page, 'Review and send').click();
  await page.getByRole('dialog').getByRole('button', { name: /^Send/ }).click();
  await expect.poll(read).toMatchObject({ state: 'cancelled', counts: { absent: 0 } });
});

test("an earlier term's incomplete block stays in the banner", async ({ page, demo }) => {
  const files = new FormData();
  const terms = 'id,name,start,end,attendance_from\n2026-V,Verano,2027-01-04,2027-01-09,2027-01-04';
  const tables = {
    terms,
    sections: 'id,term,code,name,section\nVER1-1,2026-V,VER1,Nivelación,1',
    teaching: 'section_id,staff_id\nVER1-1,F1001',
    schedule: 'section_id,day,block_no,room\nVER1-1,Monday,1,Sala 1',
  };
  for (const [name, rows] of Object.entries(tables)) files.append('files', new Blob([rows]), `${name}.csv`);
  await (await demo.asAdmin()).post('/admin/import', files);
  await signIn(page);
  await button(page, '3 blocks have incomplete attendance').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Nivelación/ })
    .click();
  await expect(page.getByText('This block was never closed')).toBeVisible();
});
