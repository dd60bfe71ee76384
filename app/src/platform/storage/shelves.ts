import { openDatabaseSync } from 'expo-sqlite';
import type { Shelf } from './shelf';

const database = openDatabaseSync('university-staff.db');
database.execSync(`
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  CREATE TABLE IF NOT EXISTS entries (
    shelf TEXT NOT NULL, key TEXT NOT NULL, value TEXT, PRIMARY KEY (shelf, key)
  );
  -- Writing a null removes the row, so that any set of changes is one atomic statement.
  CREATE TRIGGER IF NOT EXISTS remove_null AFTER INSERT ON entries WHEN NEW.value IS NULL
  BEGIN DELETE FROM entries WHERE rowid = NEW.rowid; END;
`);

let lastWrite: Promise<unknown> = Promise.resolve();

/** expo-sqlite runs asynchronous statements on a thread pool, in no fixed order. */
async function runInOrder(sql: string, parameters: string[]) {
  const write = lastWrite.then(() => database.runAsync(sql, parameters));
  lastWrite = Promise.allSettled([write]);
  await write;
}

const sqliteShelf = (shelf: string): Shelf => ({
  get: (key) =>
    database.getFirstSync<{ value: string }>('SELECT value FROM entries WHERE shelf = ? AND key = ?', [
      shelf,
      key,
    ])?.value ?? null,
  values: (keyPrefix) =>
    database
      .getAllSync<{ value: string }>('SELECT value FROM entries WHERE shelf = ? AND instr(key, ?) = 1', [
        shelf,
        keyPrefix,
      ])
      .map(({ value }) => value),
  write: (changes) =>
    runInOrder('INSERT OR REPLACE INTO entries SELECT ?, key, value FROM json_each(?)', [
      shelf,
      JSON.stringify(changes),
    ]),
  clear: () => runInOrder('DELETE FROM entries WHERE shelf = ?', [shelf]),
});

export const deviceShelf = sqliteShelf('device');
export const personalShelf = sqliteShelf('personal');
export const queueShelf = sqliteShelf('queue');
export const draftShelf = sqliteShelf('draft');
