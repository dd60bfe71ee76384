import { expect, PASSWORD, signIn, test } from './support';

test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, timezoneId: 'Asia/Tokyo' });

test.beforeEach(async ({ page }) => {
  await page.goto('/console/');
  await page.getByLabel('Username').fill('admin');
  await page.locator('input[type=password]').fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
});

test("publishes an event on the university's clock, from a browser in another zone", async ({
  page,
  demo,
}) => {
  await page.getByRole('menuitem', { name: 'Events' }).click();
  await page.getByRole('link', { name: 'Create' }).click();
  await page.getByLabel('Title').fill('Open day');
  await page.getByLabel('Start').fill('2027-05-03T18:30');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Required', { exact: true })).toBeVisible();
  await page.getByLabel('Place').fill('Aula Magna');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('row', { name: /Open day/ })).toContainText('18:30');
  const events = await (await demo.as('teacher')).get('/events');
  expect(events).toContainEqual(
    expect.objectContaining({ title: 'Open day', start: '2027-05-03T22:30:00.000Z' }),
  );
  await signIn(page);
  await page.goto('/app/events');
  await expect(page.getByText('Open day')).toBeVisible();
});

test("shows an import's problems, then its dry run, and imports once confirmed", async ({
  page,
  allowError,
}) => {
  allowError(/422/);
  const choose = (row: string) =>
    page.locator('input[type=file]').setInputFiles({
      name: 'holidays.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(`date,name\n${row}\n`),
    });
  await page.getByRole('menuitem', { name: 'Import a term' }).click();
  await choose('never,Anniversary');
  await expect(page.getByRole('row', { name: /holidays.csv 2 date/ })).toBeVisible();
  await choose('2027-05-04,Anniversary');
  await expect(page.getByRole('row', { name: 'Holidays 1 0 0' })).toBeVisible();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByText('Imported', { exact: true })).toBeVisible();
});

const RECORDS = {
  News: { Title: 'A first', Text: 'Words', 'Source portal': 'Rectoría', 'Reference in the portal': 'n-1' },
  Outreach: {
    Title: 'A first',
    Place: 'Hall',
    Start: '2027-05-03T10:00',
    End: '2027-05-03T12:00',
    Places: '9',
  },
  Links: { Title: 'A first', Group: 'A group', 'Web address': 'https://example.org/' },
  Menus: { Cafeteria: 'A first', 'Monday of the week': '2027-05-03' },
  Holidays: { Name: 'A first', Date: '2020-05-04' },
  'Points of interest': { Name: 'A first', Campus: 'A campus', Latitude: '-33.4', Longitude: '-70.6' },
};

test('adds and deletes a record of each other kind', async ({ page }) => {
  for (const [name, fields] of Object.entries(RECORDS)) {
    await page.getByRole('menuitem', { name }).click();
    await expect(page.locator('#react-admin-title')).toHaveText(name);
    await page.getByRole('link', { name: 'Create' }).click();
    for (const [label, value] of Object.entries(fields))
      await page.getByLabel(label, { exact: true }).fill(value);
    if (name === 'Points of interest') {
      await page.getByRole('combobox', { name: 'Type' }).click();
      await page.getByRole('option', { name: 'Building' }).click();
    }
    if (name === 'Menus') {
      await page.getByRole('button', { name: 'Add a day' }).click();
      await page.getByLabel('Date', { exact: true }).fill('2027-05-04');
      await page.getByRole('button', { name: 'Add a dish' }).click();
      await page.getByLabel('Name', { exact: true }).fill('Cazuela');
      await page.getByLabel('Price').fill('3200');
    }
    await page.getByRole('button', { name: 'Save' }).click();
    const cell = page.getByRole('cell', { name: 'A first' });
    await cell.click();
    await page.getByRole('button', { name: 'Delete' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Confirm' }).click();
    await expect(page.getByRole('link', { name: 'Create' })).toBeVisible();
    await expect(cell).toBeHidden();
  }
});

// The demo has only a registrar, so the role is changed in the browser. The server has its own guard.
test('offers the content role neither holidays nor the import', async ({ page }) => {
  await expect(page.getByRole('menuitem', { name: 'Holidays' })).toBeVisible();
  await page.evaluate("sessionStorage.setItem('role', 'content')");
  await page.reload();
  await expect(page.getByRole('menuitem')).toHaveText([
    'News',
    'Events',
    'Outreach',
    'Points of interest',
    'Menus',
    'Links',
  ]);
});

test('keeps what was typed when the server refuses an edit', async ({ page, allowError }) => {
  allowError(/409/);
  await page.getByRole('menuitem', { name: 'Holidays' }).click();
  await page.getByRole('cell', { name: 'May 21, 2027' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Moved');
  await page.getByLabel('Date', { exact: true }).fill('2027-03-26');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('This already exists')).toBeVisible();
  await page.getByLabel('Date', { exact: true }).fill('2027-05-20');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('row', { name: 'Moved May 20, 2027' })).toBeVisible();
});

test('keeps a form through a refused field, a busy server and an ended session', async ({
  page,
  allowError,
}) => {
  allowError(/status of (400|401|503)/);
  await page.getByRole('menuitem', { name: 'Links' }).click();
  await page.getByRole('link', { name: 'Create' }).click();
  for (const [label, value] of Object.entries({ ...RECORDS.Links, Title: 'Órbita' }))
    await page.getByLabel(label, { exact: true }).fill(value);
  const save = () => page.getByLabel('Title').press('Enter');
  await page.getByLabel('Opens signed in').check();
  await save();
  await expect(page.getByText(/must be on one of these sites: http/)).toBeVisible();
  await page.getByLabel('Opens signed in').uncheck();
  await page.route(
    '**/admin/links',
    (route) => route.fulfill({ status: 503, json: { reason: 'unavailable', message: '' } }),
    { times: 1 },
  );
  await save();
  await expect(page.getByText('The server is busy')).toBeVisible();
  await page.evaluate("sessionStorage.setItem('token', 'ended')");
  await save();
  await page.getByRole('dialog').getByLabel('Password').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await save();
  await page.getByPlaceholder('Search').fill('orbita');
  await expect(page.locator('tbody tr')).toHaveText([/Órbita/]);
});

test('confirms large removals in Spanish, choosing the file by keyboard', async ({ page, demo }) => {
  const [section] = await (await demo.as('teacher')).get('/sections');
  await page.getByRole('menuitem', { name: 'Import a term' }).click();
  await page.getByRole('button', { name: 'English' }).click();
  await page.getByRole('menuitem', { name: 'Español' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Elegir archivos' }).press('Enter');
  await (
    await chooser
  ).setFiles({
    name: 'schedule.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(`section_id,day,block_no,room\n${section.id},Saturday,9,A1\n`),
  });
  await expect(page.getByText(/pierde horarios: (lunes|martes|miércoles|jueves|viernes)/)).toBeVisible();
  await page.getByRole('button', { name: 'Importar con estas eliminaciones' }).click();
  await expect(page.getByText('Importado', { exact: true })).toBeVisible();
});
