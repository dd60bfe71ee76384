import { useQuery } from '@tanstack/react-query';
import { addDays, mondayOf } from '@university-staff/core/calendar';
import { currentTerms } from '@university-staff/core/courses';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocks, useCourses, useTerms } from '@/features/courses/queries';
import { useToday } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { capitalize, dotted } from '@/platform/text';
import { useRefreshOnReturn } from '@/platform/useRefreshOnReturn';
import { IconButton, Notice, QueryView, Row, Screen, Stack, TabHeader, Text } from '@/ui';
import { holidaysQuery } from './queries';
import { WeekGrid } from './WeekGrid';

export function TimetableScreen() {
  const { t } = useTranslation();
  const format = useFormat();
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
          subtitle={blocks.data && format.lastUpdated(blocks.dataUpdatedAt)}
        />
      }
      onRefresh={() => Promise.all([blocks.refetch(), holidays.refetch()])}
    >
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('timetable.previous')}
          onPress={() => setOffset(offset - 1)}
        />
        <Stack grow>
          <Text variant="row" centered aria-live="polite">
            {format.day(monday, monday.slice(0, 7) === saturday.slice(0, 7) ? 'number' : 'dayMonth')} –{' '}
            {format.day(saturday, saturday.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'full')}
          </Text>
        </Stack>
        <IconButton
          icon="today-outline"
          label={t('timetable.thisWeek')}
          disabled={offset === 0}
          onPress={() => setOffset(0)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('timetable.next')}
          onPress={() => setOffset(offset + 1)}
        />
      </Row>
      <QueryView query={blocks}>
        {(all) => (
          <>
            {weekHolidays.map(({ date, localName }) => (
              <Notice
                key={date}
                icon="flag-outline"
                message={dotted(capitalize(format.day(date)), localName, t('timetable.noAttendance'))}
              />
            ))}
            {!all.some(inWeek) && <Notice message={t('timetable.empty')} />}
            <WeekGrid
              monday={monday}
              blocks={all.filter(inWeek)}
              courses={courses}
              holidays={weekHolidays.map(({ date }) => date)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
