import { personalShelf } from './shelves';

const KEY = 'secret';

export const readSecret = () => personalShelf.get(KEY);

export const writeSecret = (value: string | null) => personalShelf.write({ [KEY]: value });
