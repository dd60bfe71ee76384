import { DAY } from '@university-staff/core/calendar';
import { courseRoutes } from '@university-staff/core/courses';
import { device, setDiskFull } from '@/testing/device';
import { setUpPhone } from '@/testing/phone';

const phone = setUpPhone();
const key = ['/terms', {}];
const terms = [{ id: '2027-1', name: 'Otoño 🍂 "uno"' }];

async function launchWithTerms() {
  phone.server.routes['GET /terms'] = () => terms;
  const app = phone.launch();
  await app.signInAs('ana');
  await app.queryClient.fetchQuery(app.routeQuery(courseRoutes.terms));
  return app;
}

test('a reply is there at once after a restart, however old, with the time it was fetched', async () => {
  const app = await launchWithTerms();
  const { dataUpdatedAt } = app.queryClient.getQueryState(key);
  await app.saveQueries();
  jest.spyOn(Date, 'now').mockReturnValue(dataUpdatedAt + 200 * DAY);
  expect(phone.launch().queryClient.getQueryState(key)).toMatchObject({ data: terms, dataUpdatedAt });
});

test("a reply does not stay fresh because the phone's clock was set back", async () => {
  const app = await launchWithTerms();
  const [realNow, isStale] = [Date.now, () => app.queryClient.getQueryState(key).isInvalidated];
  phone.server.now = realNow;
  await app.call(courseRoutes.terms);
  expect(isStale()).toBe(false);
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() - DAY);
  await app.call(courseRoutes.terms);
  expect(isStale()).toBe(true);
});

test('only what changed is written again', async () => {
  const app = await launchWithTerms();
  await app.saveQueries();
  const write = jest.spyOn(require('../storage').personalShelf, 'write');
  app.queryClient.setQueryData(['/news'], []);
  await app.saveQueries();
  expect(write.mock.calls.flatMap(([rows]) => Object.keys(rows))).toEqual(['query/1/["/news"]']);
});

test('signing out leaves nothing for the next person, not even a write that was pending', async () => {
  const app = await launchWithTerms();
  await app.saveQueries();
  app.queryClient.setQueryData(['/news'], ['private']);
  app.signOut();
  await app.signInAs('ben');
  await app.saveQueries();
  expect(app.queryClient.getQueryCache().getAll()).toEqual([]);
  expect(phone.launch().queryClient.getQueryCache().getAll()).toEqual([]);
});

test('a full disk or a damaged row costs only the stored copy', async () => {
  const app = await launchWithTerms();
  setDiskFull(true);
  await app.saveQueries();
  expect(app.queryClient.getQueryData(key)).toEqual(terms);
  setDiskFull(false);
  device.database.run(`INSERT INTO entries VALUES ('personal', 'query/1/x', '{"cut')`);
  expect(phone.launch().useSession.getState().staff.id).toBe('ana');
});

test('the 40 newest replies of a route are kept', async () => {
  const app = await launchWithTerms();
  for (let n = 1; n <= 45; n++) app.queryClient.setQueryData(['/blocks/:id', n], n, { updatedAt: n });
  await app.saveQueries();
  const { queryClient } = phone.launch();
  const kept = queryClient.getQueriesData({ queryKey: ['/blocks/:id'] }).map(([, n]) => n);
  expect([kept.length, Math.min(...kept)]).toEqual([40, 6]);
  expect(queryClient.getQueryData(key)).toEqual(terms);
});
