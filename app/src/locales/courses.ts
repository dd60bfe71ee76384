import { wording } from './wording';

export const courses = wording({}, {});
