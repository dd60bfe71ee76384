import type { Page } from '@playwright/test';
import { en } from '../console/src/locales/en';
import { es } from '../console/src/locales/es';
import { expect, PASSWORD, signIn, test } from './support';
import { faultsOf } from './support/audit';

test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, timezoneId: 'Asia/Tokyo' });

test.beforeEach(async ({ page }) => {
  await page.goto('/console/');
  await page.getByLabel('Username').fill('admin');
  await page.locator('input[type=password]').fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
});

const link = (page: Page, name: string) => page.getByRole('link', { name });
const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const endSession = (page: Page) => page.evaluate("sessionStorage.setItem('token', 'ended')");
const faultsIn = (page: Page, language: 'en' | 'es' = 'es') => faultsOf(page, language, { withAxe: true });
const csv = (name: string, text: string) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });

async function fill(page: Page, fields: Record<string, string>) {
  for (const [label, value] of Object.entries(fields))
    await page.getByLabel(label, { exact: true }).and(page.locator(':not([type=radio])')).fill(value);
}

async function startNew(page: Page, kind: string, fields: Record<string, string>) {
  await page.getByRole('navigation').getByRole('link', { name: kind }).click();
  await expect(page.getByRole('heading', { name: kind })).toBeVisible();
  await link(page, 'Create').click();
  await fill(page, fields);
}

async function signInAgain(page: Page) {
  await page.locator('input[type=password]').fill(PASSWORD);
  await page.keyboard.press('Enter');
}

test("publishes an event on the university's clock, from a browser in another zone", async ({
  page,
  demo,
}) => {
  await startNew(page, 'Events', { Title: 'Open day', Start: '2027-05-03T18:30' });
  await press(page, 'Save');
  await expect(page.getByText('Required', { exact: true })).toBeVisible();
  await fill(page, { Place: 'Aula Magna' });
  await press(page, 'Save');
  await expect(link(page, 'Open day')).toContainText('18:30');
  const events = await (await demo.as('teacher')).get('/events');
  expect(events).toContainEqual(
    expect.objectContaining({ title: 'Open day', start: '2027-05-03T22:30:00.000Z' }),
  );
  await signIn(page);
  await page.goto('/app/events');
  await expect(page.getByText('Open day')).toBeVisible();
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
  Menus: { Cafeteria: 'A first', Week: '2027-05-05' },
  Holidays: { Name: 'A first', Date: '2030-05-04' },
  'Points of interest': { Name: 'A first', Campus: 'A campus', Latitude: '-33.4', Longitude: '-70.6' },
};

test('adds, edits and deletes a record of each other kind, and pages a long list', async ({ page, demo }) => {
  const tuesday = page.getByRole('group', { name: 'Tuesday, May 4, 2027' });
  for (const [kind, fields] of Object.entries(RECORDS)) {
    await startNew(page, kind, fields);
    if (kind === 'Menus') {
      await tuesday.getByRole('button', { name: 'Add a dish' }).click();
      await fill(page, { Dish: 'Cazuela', 'Price (CLP)': '3200' });
    }
    await press(page, 'Save');
    if (kind === 'News') await expect(link(page, 'A first')).toContainText('Confirmed');
    await link(page, 'A first').click();
    if (kind === 'Menus') await expect(tuesday.getByLabel('Dish', { exact: true })).toHaveValue('Cazuela');
    await page.getByRole('textbox').first().fill('A first, edited');
    await press(page, 'Save');
    await link(page, 'A first, edited').click();
    await press(page, 'Delete');
    await press(page, 'Confirm');
    await expect(link(page, 'Create')).toBeVisible();
    await expect(link(page, 'A first')).toBeHidden();
  }

  const admin = await demo.asAdmin();
  for (let year = 2030; year < 2056; year++)
    await admin.post('/admin/holidays', { date: `${year}-01-02`, localName: `Día ${year}` });
  await page.getByLabel('Search').fill('left behind');
  await link(page, 'Holidays').click();
  await press(page, 'Next');
  await expect(page.getByRole('listitem').first()).toContainText('Día 2030');
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
  await page.getByLabel('Search').fill('dia 2055');
  await expect(page.getByRole('listitem')).toHaveText([/Día 2055/]);
});

test('keeps a form through a refusal, a busy server and an ended session', async ({ page, allowError }) => {
  allowError(/status of (400|401|409|503)/);
  await link(page, 'Holidays').click();
  await link(page, 'May 21, 2027').click();
  await fill(page, { Name: 'Moved', Date: '2027-03-26' });
  await press(page, 'Save');
  await expect(page.getByText('That date is already a holiday')).toBeVisible();
  await fill(page, { Date: '2027-05-20' });
  await press(page, 'Save');
  await link(page, 'Moved Thursday, May 20, 2027').click();
  await press(page, 'Delete');
  await endSession(page);
  await press(page, 'Confirm');
  await signInAgain(page);
  await expect(link(page, 'Viernes Santo')).toBeVisible();
  await expect(link(page, 'Moved')).toBeHidden();

  await startNew(page, 'Links', { ...RECORDS.Links, Title: 'Órbita' });
  const save = () => page.getByLabel('Title').press('Enter');
  await page.getByLabel('Opens signed in').check();
  await save();
  await expect(page.getByText(/must be on one of these sites: http/)).toBeVisible();
  await page.getByLabel('Opens signed in').uncheck();
  const busy = { status: 503, json: { reason: 'unavailable', message: '' } };
  await page.route('**/admin/links', (route) => route.fulfill(busy), { times: 1 });
  await save();
  await expect(page.getByText('The server is busy')).toBeVisible();
  const question = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await link(page, 'Cancel').click();
  await question;
  await endSession(page);
  await save();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await save();
  await signInAgain(page);
  await page.getByLabel('Search').fill('orbita');
  await expect(page.getByRole('listitem')).toHaveText([/Órbita/]);
});

test("tells an import's problems and removals in either language, and imports once confirmed", async ({
  page,
  demo,
  allowError,
}) => {
  allowError(/422/);
  const [section] = await (await demo.as('teacher')).get('/sections');
  const schedule = (day: string) =>
    csv('schedule.csv', `section_id,day,block_no,room\n${section.id},${day},9,A1\n`);
  const choose = (day: string) => page.locator('input[type=file]').setInputFiles(schedule(day));
  await link(page, 'Import a term').click();
  const download = page.waitForEvent('download');
  await link(page, 'schedule.csv').click();
  expect((await download).suggestedFilename()).toBe('schedule.csv');

  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose files' }).press('Enter');
  await (await chooser).setFiles(schedule('never'));
  await expect(page.getByRole('listitem')).toHaveText(
    /schedule.csv · row 2 · column day"never" is not a weekday/,
  );
  await press(page, 'Español');
  await expect(page.getByRole('listitem')).toContainText('"never" no es un día');
  await page.setViewportSize({ width: 390, height: 800 });
  expect(await faultsIn(page)).toEqual([]);

  await choose('Sábado');
  await expect(
    page.getByText(/deja de tener clases el (lunes|martes|miércoles|jueves|viernes)/),
  ).toBeVisible();
  await expect(page.getByRole('row', { name: /^Horario 1 0/ })).toBeVisible();
  expect(await faultsIn(page)).toEqual([]);
  await press(page, 'Importar con estas eliminaciones');
  await expect(page.getByText('Importado', { exact: true })).toBeVisible();
  await choose('Sábado');
  await expect(page.getByText('no hay nada que importar')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Importar/ })).toBeHidden();
});

test('every page is accessible and fits, also when it fails, and offers only what the role may use', async ({
  page,
  allowError,
}) => {
  allowError(/ERR_FAILED/);
  const rawKey = new RegExp(`\\b(${Object.keys(en).join('|')})\\.[a-z]|%\\{`);
  async function audit(name: string, language?: 'en') {
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    await expect(page.getByRole('progressbar')).toBeHidden();
    await expect(page.getByRole('main')).not.toContainText(rawKey);
    expect(await faultsIn(page, language), name).toEqual([]);
  }
  await audit('News', 'en');
  await press(page, 'Español');
  await page.setViewportSize({ width: 390, height: 800 });
  for (const [kind, title] of Object.entries(es.newRecord)) {
    await page.goto(`/console/#/${kind}`);
    await audit(es.pages[kind as keyof typeof es.newRecord]);
    await link(page, 'Crear').click();
    await audit(title);
  }

  await page.route('**/admin/news?*', (route) => route.abort(), { times: 1 });
  await page.goto('/console/#/news');
  await expect(page.getByRole('alert')).toContainText('El servidor no respondió');
  await audit('Noticias');
  await press(page, 'Reintentar');
  await expect(page.getByRole('listitem').first()).toBeVisible();

  // The demo has only a registrar, so the role is changed in the browser. The server has its own guard.
  await page.evaluate("sessionStorage.setItem('role', 'content')");
  await page.goto('/console/#/import');
  await page.reload();
  await audit('Página no disponible');
  await press(page, 'Páginas');
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText(
    Object.values(es.pages).slice(0, -2),
  );
  expect(await faultsIn(page)).toEqual([]);
  await press(page, 'Cerrar sesión');
  await audit('University Staff');
});
