import { useEffect } from 'react';
import * as attendance from '@/features/attendance';
import * as courses from '@/features/courses';
import * as events from '@/features/events';
import * as idCard from '@/features/idCard';
import * as links from '@/features/links';
import * as logbook from '@/features/logbook';
import * as map from '@/features/map';
import * as menu from '@/features/menu';
import * as news from '@/features/news';
import * as outreach from '@/features/outreach';
import * as timetable from '@/features/timetable';
import { onResume } from '@/platform/connection';
import { useSession } from '@/platform/session';

const everyonesFeatures = [idCard, news, links, map, menu, outreach, events];
const teachingFeatures = [courses, attendance, timetable, logbook];

export const queueSenders = [attendance.queueSender, logbook.queueSender];

/** Fills every feature's cache in the background: at the start, after sign-in and on each return or reconnection. */
export function useFetchAhead() {
  const role = useSession(({ staff }) => staff?.role);
  useEffect(() => {
    if (!role) return;
    const features = role === 'academic' ? [...teachingFeatures, ...everyonesFeatures] : everyonesFeatures;
    const fetchAhead = () => void Promise.allSettled(features.map((feature) => feature.prefetch()));
    fetchAhead();
    return onResume(fetchAhead);
  }, [role]);
}
