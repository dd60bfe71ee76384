/** A value for each key; null removes the key. */
export type ShelfChanges = Record<string, string | null>;

/** A set of stored strings. Reads are synchronous, so the first screen needs no wait. */
export interface Shelf {
  get(key: string): string | null;
  values(keyPrefix: string): string[];
  /** Stores every change or, by rejecting, none. Writes land in the order of the calls. */
  write(changes: ShelfChanges): Promise<void>;
  clear(): Promise<void>;
  /** Reports writes made by another browser tab. */
  watch?(listener: () => void): () => void;
}

/** Damaged text reads as nothing, so one bad row cannot stop the app from opening. */
export function parseStored<T>(text: string | null): T | null {
  try {
    return text === null ? null : (JSON.parse(text) as T | null);
  } catch {
    return null;
  }
}

/** For copies of what the server holds, which a full disk may drop. */
export const ignoreFailure = () => {};
