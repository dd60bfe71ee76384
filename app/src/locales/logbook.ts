import { wording } from './wording';

export const logbook = wording({}, {});
