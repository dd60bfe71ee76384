import { wording } from './wording';

export const attendance = wording({}, {});
