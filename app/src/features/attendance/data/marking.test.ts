import { createStore } from 'zustand';
import { setDiskFull } from '@/testing/device';
import { setUpPhone } from '@/testing/phone';

jest.mock('expo-haptics', () => ({ selectionAsync: async () => {} }));
jest.mock('@/platform/i18n', () => ({ i18n: { t: (key) => key } }));

const phone = setUpPhone(() => ({
  ...require('./blockCache'),
  ...require('./live'),
  ...require('./marking'),
  ...require('./markQueue'),
  ...require('./registerStore'),
  senders: [require('./markQueue').queueSender],
}));

const row = (studentId, mark = null) => ({ studentId, name: studentId, sectionIds: ['s'], mark });
const detail = (counter, roster) => ({
  id: 'b',
  state: 'open',
  code: null,
  revision: `${counter}.x`,
  roster,
});
const byHand = (status, markedAt) => ({
  status,
  markedAt,
  source: 'manual',
  automatic: false,
  sharedDevice: false,
});
let app;
let routes;

beforeEach(async () => {
  routes = phone.server.routes;
  routes['GET /blocks/b'] = () => detail(5, [row('ana')]);
  routes['PUT /blocks/b/marks'] = ({ body }) => ({
    state: 'open',
    revision: '6.x',
    marks: body.marks.map(({ studentId, status, markedAt }) => ({
      studentId,
      mark: status && byHand(status, markedAt),
    })),
    rejected: [],
  });
  app = phone.launch();
  await app.signInAs('teacher');
  await app.reloadBlock('b');
});

const tap = (status) => app.toggleMark(app.readRegister('b'), 'ana', status);
const shown = () => app.readRegister('b').marks.get('ana')?.status;

test('a mark is shown without a gap from the tap until after a restart', async () => {
  const store = createStore(() => ({ register: null }));
  app.followRegister(store, 'b');
  const seen = new Set();
  store.subscribe(({ register }) => seen.add(register.marks.get('ana')?.status));
  await tap('absent');
  await app.markQueue.send('b');
  expect([...seen]).toEqual(['absent']);
  app = phone.launch();
  expect([shown(), app.markQueue.items()]).toEqual(['absent', []]);
});

test('a tap that cannot be written is taken back, with a message', async () => {
  setDiskFull(true);
  await tap('present');
  expect(shown()).toBeUndefined();
  expect(require('@/platform/toast').toast).toHaveBeenCalledWith('attendance.notSaved');
});

test('a tap is later than the mark it replaces and than the last tap, when the clock is behind', async () => {
  const ahead = new Date(Date.now() + 60_000).toISOString();
  routes['GET /blocks/b'] = () => detail(5, [row('ana', byHand('present', ahead))]);
  await app.reloadBlock('b');
  app.setOnline(false);
  const [[first], [second]] = [await tap('absent'), await tap('absent')];
  expect(ahead < first.payload.markedAt && first.payload.markedAt < second.payload.markedAt).toBe(true);
  expect(second.payload.status).toBeNull();
});

test('a live mark for a student who is not on the roster fetches the roster again', async () => {
  const mark = byHand('present', new Date().toISOString());
  routes['GET /blocks/b/live'] = () => ({
    revision: '6.x',
    state: 'open',
    code: null,
    marks: [{ studentId: 'new', ...mark }],
  });
  routes['GET /blocks/b'] = () => detail(6, [row('ana'), row('new', mark)]);
  await app.pollBlock('b');
  expect(app.readRegister('b').counts).toMatchObject({ roster: 2, present: 1 });
});

test('follows a server that was restored from a backup', async () => {
  routes['GET /blocks/b'] = () => detail(1, [row('ana')]);
  await app.reloadBlock('b');
  expect(app.cachedBlock('b').revision).toBe('1.x');
});
