import type { StateStorage } from 'zustand/middleware';
import { ignoreFailure, type Shelf } from './shelf';
import { deviceShelf } from './shelves';

export { readSecret, writeSecret } from './secret';
export { ignoreFailure, parseStored } from './shelf';
export { draftShelf, personalShelf, queueShelf } from './shelves';

const stateStorage = (shelf: Shelf): StateStorage => ({
  getItem: (key) => shelf.get(key),
  setItem: (key, value) => shelf.write({ [key]: value }).catch(ignoreFailure),
  removeItem: (key) => shelf.write({ [key]: null }).catch(ignoreFailure),
});

/** For zustand's `persist`: settings that outlive sign-out. */
export const deviceStorage = stateStorage(deviceShelf);
