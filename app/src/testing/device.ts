import { Database } from 'node-sqlite3-wasm';

const newDevice = () => ({
  database: new Database(),
  keychain: new Map<string, string>(),
  serverUrl: 'http://127.0.0.1:0',
});

/** What a phone keeps while the app is closed. It is global so that it outlives `jest.resetModules`. */
export const device: ReturnType<typeof newDevice> = (globalThis.testDevice ??= newDevice());

export function wipeDevice() {
  device.database.close();
  Object.assign(device, newDevice());
}

/** Makes SQLite itself refuse every write, as on a full disk. */
export const setDiskFull = (isFull: boolean) => device.database.exec(`PRAGMA query_only = ${isFull}`);

export const expoSqlite = {
  openDatabaseSync() {
    const { database } = device;
    return {
      execSync: (sql) => database.exec(sql),
      getFirstSync: (sql, parameters) => database.get(sql, parameters),
      getAllSync: (sql, parameters) => database.all(sql, parameters),
      runAsync: async (sql, parameters) => database.run(sql, parameters),
    };
  },
};

export const expoSecureStore = {
  getItem: (key) => device.keychain.get(key) ?? null,
  setItem: (key, value) => void device.keychain.set(key, value),
  deleteItemAsync: async (key) => void device.keychain.delete(key),
};

/** A notch and a home bar, and the sides that they take in landscape. */
export const INSETS = { top: 47, bottom: 34, left: 44, right: 48 };
