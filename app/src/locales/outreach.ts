import { wording } from './wording';

export const outreach = wording({}, {});
