import { wording } from './wording';

export const timetable = wording({}, {});
