import type { Shelf, ShelfChanges } from './shelf';

type Area = 'localStorage' | 'sessionStorage';

/** A browser that blocks site data throws on the first touch of its storage. */
function readable(area: Area) {
  try {
    return window[area];
  } catch {
    return null;
  }
}

function browserShelf(area: Area, name: string): Shelf {
  const prefix = `university-staff/${name}/`;
  const get = (key: string) => readable(area)?.getItem(prefix + key) ?? null;
  const keys = (keyPrefix: string) =>
    Object.keys(readable(area) ?? {})
      .filter((key) => key.startsWith(prefix + keyPrefix))
      .map((key) => key.slice(prefix.length));

  function put(key: string, value: string | null) {
    if (value === null) window[area].removeItem(prefix + key);
    else window[area].setItem(prefix + key, value);
  }

  async function write(changes: ShelfChanges) {
    const replaced: [string, string | null][] = [];
    try {
      for (const [key, value] of Object.entries(changes)) {
        const previous = get(key);
        put(key, value);
        replaced.push([key, previous]);
      }
    } catch (error) {
      for (const [key, previous] of replaced.reverse()) put(key, previous);
      throw error;
    }
  }

  return {
    get,
    write,
    values: (keyPrefix) => keys(keyPrefix).flatMap((key) => get(key) ?? []),
    clear: () => write(Object.fromEntries(keys('').map((key) => [key, null]))),
    watch(listener) {
      const onStorage = ({ key }: StorageEvent) => {
        if (key === null || key.startsWith(prefix)) listener();
      };
      window.addEventListener('storage', onStorage);
      return () => window.removeEventListener('storage', onStorage);
    },
  };
}

export const deviceShelf = browserShelf('localStorage', 'device');
// The browser may be a classroom's, so what names people ends with the tab.
export const personalShelf = browserShelf('sessionStorage', 'personal');
export const queueShelf = browserShelf('localStorage', 'queue');
export const draftShelf = browserShelf('sessionStorage', 'draft');
