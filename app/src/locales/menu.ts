import { wording } from './wording';

export const menu = wording({}, {});
