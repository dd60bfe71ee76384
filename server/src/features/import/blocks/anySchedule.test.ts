import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ok } from '../../../testing/client';
import { startTestServer } from '../../../testing/server';
import { createUniversity } from '../../../testing/university';

const server = await startTestServer();
const TERM = { end: '2027-03-24' };

const slot = fc.record({
  day: fc.constantFrom('Monday', 'Tuesday', '2027-03-22'),
  block: fc.constantFrom(1, 2),
  room: fc.constantFrom('North', 'South'),
  lab: fc.constantFrom(false, false, true),
});
const section = fc.record({
  merge: fc.constantFrom(undefined, 'm', 'm', 'n'),
  slots: fc.uniqueArray(slot, { minLength: 1, maxLength: 3, selector: ({ day, block }) => day + block }),
});
const timetable = fc.record({ A: section, B: section, C: section });

const outline = (u, blocks) =>
  blocks.map((b) => `${b.date} ${b.blockNo} ${b.sectionIds.map(u.nameOf)} ${b.room}`).sort();

test('after any changes the past is as it was, and the future as a fresh import would make it', async () => {
  await fc.assert(
    fc.asyncProperty(timetable, timetable, timetable, async (first, second, last) => {
      const fresh = await createUniversity(server, last, TERM);
      const u = await createUniversity(server, first, TERM);
      await server.moveTo('2027-03-14T15:00:00Z');
      const past = await u.blocks('2027-03-01', '2027-03-14');
      ok(await u.reimport(second));
      const rehearsal = ok(await u.reimport(last, 'dryRun=true'));
      expect(ok(await u.reimport(last)).changes).toEqual(rehearsal.changes);

      expect(await u.blocks('2027-03-01', '2027-03-14')).toEqual(past);
      const future = async (university) =>
        outline(university, await university.blocks('2027-03-15', TERM.end));
      expect(await future(u)).toEqual(await future(fresh));
    }),
    { seed: 4, numRuns: 15 },
  );
}, 180_000);
