import { MINUTE } from '@university-staff/core/calendar';
import { refusal } from '@/testing/fakeServer';
import { setUpPhone, until } from '@/testing/phone';

const phone = setUpPhone(() => {
  const { logbookQueue, queueEntry } = require('./queue');
  return { logbookQueue, queueEntry, senders: [logbookQueue.sender] };
});

const entry = { id: 'entry', blockId: 'block', topic: 'Limits', activities: '', note: null };
const item = { id: entry.id, payload: { courseId: 'course', entry } };

test('an entry is retried after 1, 5 and then every 15 minutes, and outlives a restart', async () => {
  phone.server.routes['POST /logbook'] = () => refusal('unavailable');
  const app = phone.launch();
  await app.signInAs('teacher');
  const timers = jest.spyOn(globalThis, 'setTimeout');
  const retries = () => timers.mock.calls.filter(([, delay]) => delay >= MINUTE);
  await app.logbookQueue.add([item]);
  for (let failures = 1; failures <= 4; failures++) {
    await until(() => retries().length === failures);
    if (failures < 4) retries().at(-1)[0]();
  }
  expect(retries().map(([, delay]) => delay / MINUTE)).toEqual([1, 5, 15, 15]);

  phone.server.routes['POST /logbook'] = ({ body }) => ({ ...body, syncState: 'pending' });
  const restarted = phone.launch();
  await until(() => restarted.logbookQueue.items().length === 0);
  expect(phone.server.sent('POST /logbook').map(({ body }) => body)).toEqual(Array(5).fill(entry));
});

test('a refused entry keeps its text on the device', async () => {
  phone.server.routes['POST /logbook'] = () => refusal('edit_window_closed');
  const app = phone.launch();
  await app.signInAs('teacher');
  await app.logbookQueue.add([item]);
  await until(() => app.logbookQueue.items()[0].refusal);
  expect(phone.launch().logbookQueue.items()).toMatchObject([{ ...item, refusal: 'edit_window_closed' }]);
});

test('an edit is sent as later than the text it replaces, when the clock is behind', async () => {
  phone.server.routes['POST /logbook'] = ({ body }) => body;
  const app = phone.launch();
  await app.signInAs('teacher');
  const block = {
    id: 'block',
    sectionIds: ['s'],
    date: '2027-04-14',
    blockNo: 1,
    start: '08:15',
    end: '09:35',
    room: '',
  };
  await app.queueEntry(entry, { courseId: 'course', block }, { updatedAt: '2099-01-01T00:00:00.000Z' });
  await until(() => app.logbookQueue.items().length === 0);
  expect(phone.server.sent('POST /logbook')[0].body.editedAt).toBe('2099-01-01T00:00:00.001Z');
});
