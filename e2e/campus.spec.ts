import { expect, signIn, test, type Demo } from './support';
import { openSection, signInAndStore } from './support/campus';

const THIS_WEEK = '2027-04-12';
const SOON = '2027-04-14T12:30:00-04:00';

/** One record of each kind, with `name` wherever the screens show text. It sorts before the sample's. */
async function publish(demo: Demo, name: string) {
  const admin = await demo.asAdmin();
  const happening = { title: `${name} talk`, description: `${name} text`, start: SOON, place: name };
  await admin.post('/admin/events', happening);
  await admin.post('/admin/outreach', { ...happening, title: `${name} fair`, end: SOON, capacity: 5 });
  await admin.post('/admin/links', { group: name, title: `${name} site`, url: `${demo.url}/health` });
  await admin.post('/admin/pois', {
    name: `${name} Pabellón`,
    type: 'building',
    campus: name,
    lat: -33.45,
    lng: -70.66,
    addressText: `${name} street`,
  });
  await admin.post('/admin/menus', {
    siteName: name,
    weekStart: THIS_WEEK,
    days: [
      { date: '2027-04-14', dishes: [{ name: `${name} stew`, price: 3250 }] },
      { date: '2027-04-16', dishes: [{ name: `${name} fish`, price: 990 }] },
    ],
  });
}

test('the map filters by campus, searches without accents and hands over directions', async ({
  page,
  context,
  demo,
}) => {
  await publish(demo, 'Aaa');
  const other = { name: 'Aab Pabellón', type: 'faculty', campus: 'Aab', lat: 1, lng: 2 };
  await (await demo.asAdmin()).post('/admin/pois', other);
  await signIn(page, 'official');
  await openSection(page, 'Map');

  const places = page.getByRole('button', { name: /Aa. Pabellón/ });
  await page.getByRole('searchbox', { name: 'Search places' }).fill('pabellon aa');
  await expect(places).toHaveCount(2);
  await page.getByRole('radio', { name: 'Aaa' }).click();
  await expect(places).toHaveCount(1);

  await page.getByRole('searchbox', { name: 'Search places' }).fill('nowhere');
  await expect(page.getByText('No places match')).toBeVisible();
  await page.getByRole('searchbox', { name: 'Search places' }).fill('pabellon');

  await places.click();
  await expect(page.getByRole('dialog')).toContainText(/Building.*Aaa street.*-33.45, -70.66/);
  // A hand-off to another program is no navigation that Playwright reports.
  const devTools = await context.newCDPSession(page);
  await devTools.send('Page.enable');
  const handedOver = new Promise((resolve) => devTools.on('Page.frameRequestedNavigation', resolve));
  await page.getByRole('button', { name: 'Directions' }).click();
  expect(await handedOver).toMatchObject({ url: expect.stringMatching(/^geo:-33\.45,-70\.66\?/) });
  await expect(page.getByRole('dialog')).toBeVisible();
});

test("the menu opens on today, shows each weekday's dishes, and looks ahead at weekends", async ({
  page,
  demo,
}) => {
  await publish(demo, 'Aaa');
  await signIn(page, 'official');
  await openSection(page, 'Menu');
  await expect(page.getByRole('tablist', { name: 'Day' }).getByRole('tab')).toHaveCount(5);
  await expect(page.getByText('Aaa stew')).toBeVisible();
  await expect(page.getByText('$3,250')).toBeVisible();
  await page.getByRole('tab', { name: 'Fri 16' }).click();
  await expect(page.getByText('Aaa fish')).toBeVisible();
  await page.getByRole('tab', { name: 'Mon 12' }).click();
  await expect(page.getByText('No dishes on this day')).toBeVisible();

  await page.getByRole('radio', { name: 'Casino Oriente' }).click();
  await demo.moveClock('2027-04-17T00:05:00-04:00');
  await page.reload();
  await expect(page.getByText('Casino Oriente · Next week')).toBeVisible();
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Mon19');
});

test('screens that were never visited work offline, with their age', async ({ page, demo, setOffline }) => {
  await publish(demo, 'Aaa');
  await (await demo.asAdmin()).post('/admin/menus', { siteName: 'Aab', weekStart: '2027-04-05', days: [] });
  await signInAndStore(page, 'Aaa talk', 'Aaa fair', 'Aaa site', 'Aaa street', 'Aaa stew', '"site":"Aab"');
  await setOffline(true);

  const contents = { Events: 'Aaa talk', Links: 'Aaa site', Map: 'Aaa Pabellón', Menu: 'Aaa stew' };
  for (const [section, content] of Object.entries(contents)) {
    await openSection(page, section);
    const screen = page.getByRole('main').filter({ has: page.getByRole('heading', { name: section }) });
    await expect(screen.getByText(content)).toBeVisible();
    await expect(screen.getByText(/^Offline · Last updated \d\d:\d\d$/)).toBeVisible();
  }
  await page.getByRole('radio', { name: 'Aab' }).click();
  await expect(page.getByText('Menu not yet published')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(0);

  await openSection(page, 'Outreach');
  await page.getByRole('tab', { name: 'Available' }).click();
  await expect(page.getByText('Aaa fair')).toBeVisible();
});

test('markup typed in the console stays text', async ({ page, demo }) => {
  const markup = '<img id=typed src=x><b>{{x}}&amp;</b>';
  const expectText = (suffix: string) => expect(page.getByText(`${markup} ${suffix}`).last()).toBeVisible();
  await publish(demo, markup);
  await signIn(page, 'official');

  await openSection(page, 'Links');
  await expectText('site');
  await openSection(page, 'Menu');
  await page.getByRole('radio', { name: markup }).click();
  await expectText('stew');
  await openSection(page, 'Map');
  await page.getByRole('searchbox').fill('typed');
  await page.getByText(`${markup} Pabellón`).click();
  await expectText('street');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await openSection(page, 'Events');
  await page.getByText(`${markup} talk`).click();
  await expectText('text');
  await page.getByRole('button', { name: 'Back' }).click();
  await openSection(page, 'Outreach');
  await page.getByRole('tab', { name: 'Available' }).click();
  await page.getByText(`${markup} fair`).click();
  await expectText('text');

  await expect(page.locator('#typed')).toHaveCount(0);
});
