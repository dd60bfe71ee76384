import { randomUUID } from 'node:crypto';
import { holidayRoutes, type HolidayInput, type StoredHoliday } from '@university-staff/core/holidays';
import type { Feature } from '../../platform/context';
import type { Sql } from '../../platform/database/types';
import { Refusal } from '../../platform/errors';
import { handle } from '../../platform/http/endpoint';
import { readPage } from '../admin/listing';
import { lockCalendar, turnBlocks } from './calendar';

export { blocksToTurn, lockBlocks, lockCalendar, turnBlocks } from './calendar';
export { nationalHolidays } from './chile';

const COLUMNS = 'id, date, local_name AS "localName"';
const LATEST_FIRST = `SELECT ${COLUMNS} FROM holidays ORDER BY date DESC OFFSET $1 LIMIT $2`;

function found([holiday]: StoredHoliday[]) {
  if (!holiday) throw new Refusal('not_found');
  return holiday;
}

async function remove(sql: Sql, id: string) {
  return found(await sql<StoredHoliday>(`DELETE FROM holidays WHERE id = $1 RETURNING ${COLUMNS}`, [id]));
}

async function add(sql: Sql, id: string, { date, localName }: HolidayInput) {
  const [holiday] = await sql<StoredHoliday>(
    `INSERT INTO holidays (id, date, local_name) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING RETURNING ${COLUMNS}`,
    [id, date, localName],
  );
  if (!holiday) throw new Refusal('already_exists', `${date} is already a holiday`);
  return holiday;
}

export const holidays: Feature = ({ db, clock }) => {
  /** Runs an edit, and turns the blocks on the days of the holidays that it touched. */
  const edit = (work: (sql: Sql) => Promise<[StoredHoliday, ...StoredHoliday[]]>) =>
    db.transaction(async (sql) => {
      await lockCalendar(sql);
      const touched = await work(sql);
      const days = touched.map(({ date }) => date);
      await turnBlocks(sql, days, clock.now());
      return touched[0];
    });

  return {
    endpoints: [
      handle(holidayRoutes.list, ({ query }) =>
        readPage(query, ({ skip, take = null }) => db.sql<StoredHoliday>(LATEST_FIRST, [skip, take])),
      ),
      handle(holidayRoutes.read, async ({ params }) =>
        found(await db.sql<StoredHoliday>(`SELECT ${COLUMNS} FROM holidays WHERE id = $1`, [params.id])),
      ),
      handle(holidayRoutes.create, ({ body }) => edit(async (sql) => [await add(sql, randomUUID(), body)])),
      handle(holidayRoutes.update, ({ params, body }) =>
        edit(async (sql) => {
          const previous = await remove(sql, params.id);
          return [await add(sql, params.id, body), previous];
        }),
      ),
      handle(holidayRoutes.remove, async ({ params }) => {
        await edit(async (sql) => [await remove(sql, params.id)]);
      }),
    ],
  };
};
