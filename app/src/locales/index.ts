import { alerts } from './alerts';
import { attendance } from './attendance';
import { auth } from './auth';
import { common } from './common';
import { courses } from './courses';
import { events } from './events';
import { home } from './home';
import { idCard } from './idCard';
import { links } from './links';
import { logbook } from './logbook';
import { map } from './map';
import { menu } from './menu';
import { news } from './news';
import { outreach } from './outreach';
import { settings } from './settings';
import { timetable } from './timetable';

const features = {
  alerts,
  attendance,
  auth,
  common,
  courses,
  events,
  home,
  idCard,
  links,
  logbook,
  map,
  menu,
  news,
  outreach,
  settings,
  timetable,
};

export const LANGUAGES = ['es', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A key is its feature's name and its path in that feature's file, such as `courses.merged`. */
export type Messages = { [Feature in keyof typeof features]: (typeof features)[Feature]['en'] };

export const messagesIn = (language: Language) =>
  Object.fromEntries(Object.entries(features).map(([name, feature]) => [name, feature[language]]));
