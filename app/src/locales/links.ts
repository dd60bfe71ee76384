import { wording } from './wording';

export const links = wording({}, {});
