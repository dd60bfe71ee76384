import type { Context, Feature } from '../platform/context';
import type { Guards } from '../platform/http/endpoint';
import { admin, adminGuards } from './admin';
import { alerts } from './alerts';
import { attendance } from './attendance';
import { auth, staffGuards, studentGuard } from './auth';
import { courses } from './courses';
import { events } from './events';
import { holidays } from './holidays';
import { idCard } from './idCard';
import { termImport } from './import';
import { links } from './links';
import { logbook } from './logbook';
import { map } from './map';
import { menu } from './menu';
import { news } from './news';
import { outreach } from './outreach';
import { university } from './university';

// Express tries routes in order, so attendance, which holds the busiest one, comes first.
export const features: Feature[] = [
  attendance,
  auth,
  courses,
  university,
  news,
  logbook,
  alerts,
  idCard,
  links,
  outreach,
  events,
  map,
  menu,
  admin,
  holidays,
  termImport,
];

export const guardsFor = (context: Context): Guards => ({
  public: () => ({}),
  student: studentGuard(context),
  ...staffGuards(context),
  ...adminGuards(context),
});
