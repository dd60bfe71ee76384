import { wording } from './wording';

export const events = wording({}, {});
