import { wording } from './wording';

export const idCard = wording({}, {});
