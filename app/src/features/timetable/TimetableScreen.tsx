import { useQuery } from '@tanstack/react-query';
import { addDays, mondayOf } from '@university-staff/core/calendar';
import { currentTerms } from '@university-staff/core/courses';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocks, useCourses, useTerms } from '@/features/courses/queries';
import { useToday } from '@/platform/clock';
import { useOnline } from '@/platform/connection';
import { useFormat } from '@/platform/format';
import { capitalize, dotted } from '@/platform/text';
import { useRefreshOnReturn } from '@/platform/useRefreshOnReturn';
import { Notice, QueryView, Screen, TabHeader, Text } from '@/ui';
import { holidaysQuery } from './queries';
import { WeekControls } from './WeekControls';
import { WeekGrid } from './WeekGrid';

export function TimetableScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useOnline();
  const today = useToday();
  const [offset, setOffset] = useState(0);
  // On a Sunday, the week to come is the one of interest.
  const monday = addDays(mondayOf(addDays(today, 1)), 7 * offset);
  const saturday = addDays(monday, 5);
  const inWeek = ({ date }: { date: string }) => date >= monday && date <= saturday;

  // The current terms are stored ahead under no term's id; any other is fetched when its week is shown.
  const terms = useTerms().data ?? [];
  const overlapping = terms.filter(({ start, end }) => start <= saturday && end >= monday);
  const isCurrent = currentTerms(terms, today).some((term) => overlapping.includes(term));
  const term = isCurrent ? undefined : overlapping[0]?.id;
  const blocks = useBlocks(term);
  const courses = useCourses(term).data;
  const holidays = useQuery(holidaysQuery);
  const weekHolidays = holidays.data?.filter(inWeek) ?? [];
  useRefreshOnReturn(blocks);

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.screens.Timetable')}
          subtitle={isOnline && blocks.data ? format.lastUpdated(blocks.dataUpdatedAt) : undefined}
        />
      }
      onRefresh={() => Promise.all([blocks.refetch(), holidays.refetch()])}
    >
      <WeekControls monday={monday} saturday={saturday} offset={offset} onChange={setOffset} />
      <QueryView query={blocks}>
        {(all) => (
          <>
            {!all.some(inWeek) && <Notice message={t('timetable.empty')} />}
            <WeekGrid
              monday={monday}
              blocks={all.filter(inWeek)}
              courses={courses}
              holidays={weekHolidays.map(({ date }) => date)}
            />
            {weekHolidays.map(({ date, localName }) => (
              <Text key={date} variant="meta">
                {dotted(capitalize(format.day(date)), localName, t('timetable.noAttendance'))}
              </Text>
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
