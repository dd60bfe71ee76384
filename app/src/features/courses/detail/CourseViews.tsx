import { useNavigation } from '@react-navigation/native';
import type { Block } from '@university-staff/core/attendance';
import type { CourseAttendance, StudentAttendance } from '@university-staff/core/courses';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LogbookList } from '@/features/logbook';
import { useToday } from '@/platform/clock';
import { Button, Empty, List, Segments } from '@/ui';
import type { Course } from '../course';
import { IncompleteBlocks } from '../IncompleteBlocks';
import { type Week, weeksAround, incompleteOf } from '../schedule';
import { EVERYONE, filterRoster } from './rosterFilter';
import { RosterFilters } from './RosterFilters';
import { StudentRow } from './StudentRow';
import { StudentSheet } from './StudentSheet';
import { Summary } from './Summary';
import { WeekBlocks } from './WeekBlocks';

const VIEWS = ['roster', 'blocks', 'logbook'] as const;

interface Props {
  course: Course;
  report: CourseAttendance;
  onRefresh: () => Promise<unknown>;
}

/** The three views share one list, so that the summary scrolls away and switching keeps the focus. */
export function CourseViews({ course, report, onRefresh }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('roster');
  const [filter, setFilter] = useState(EVERYONE);
  const [showsEarlier, setShowsEarlier] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>(null);

  const students = filterRoster(report.students, useDeferredValue(filter));
  const chosen = report.students.find(({ studentId }) => studentId === chosenId);
  const { earlier, onward } = weeksAround(report.blocks, useToday());
  const rows = { roster: students, blocks: showsEarlier ? [...earlier, ...onward] : onward, logbook: [] };

  function openBlock({ id }: Block) {
    setChosenId(null);
    navigation.navigate('Block', { blockId: id, ...(chosenId && { studentId: chosenId, view: 'manual' }) });
  }

  const header = (
    <>
      {/* While a name is typed, the summary's room goes to the results above the keyboard. */}
      {(view !== 'roster' || filter.search === '') && <Summary report={report} />}
      <Segments
        label={t('courses.views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`courses.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'roster' && report.students.length > 0 && (
        <RosterFilters course={course} filter={filter} onChange={setFilter} />
      )}
      {view === 'blocks' && <IncompleteBlocks look="banner" blocks={incompleteOf(report.blocks, [course])} />}
      {view === 'blocks' && !showsEarlier && earlier.length > 0 && (
        <Button
          variant="secondary"
          icon="time-outline"
          label={t('courses.blocks.earlier', { count: earlier.length })}
          onPress={() => setShowsEarlier(true)}
        />
      )}
      {view === 'logbook' && <LogbookList sectionId={course.id} />}
    </>
  );
  const empty = {
    roster:
      report.students.length === 0 ? (
        <Empty
          icon="people-outline"
          title={t('courses.roster.empty')}
          message={t('courses.roster.emptyHint')}
        />
      ) : (
        <Empty
          icon="search-outline"
          title={t('courses.roster.noMatch')}
          action={{ label: t('courses.roster.showAll'), onPress: () => setFilter(EVERYONE) }}
        />
      ),
    blocks: (
      <Empty
        icon="calendar-outline"
        title={t('courses.blocks.empty')}
        message={t('courses.blocks.emptyHint')}
      />
    ),
    logbook: undefined,
  };

  return (
    <>
      <List<StudentAttendance | Week>
        data={rows[view]}
        header={header}
        empty={empty[view]}
        onRefresh={onRefresh}
        keyExtractor={(row) => ('monday' in row ? row.monday : row.studentId)}
        getItemType={(row) => ('monday' in row ? 'week' : 'student')}
        renderItem={({ item }) =>
          'monday' in item ? (
            <WeekBlocks course={course} week={item} onOpenBlock={openBlock} />
          ) : (
            <StudentRow course={course} student={item} onPress={() => setChosenId(item.studentId)} />
          )
        }
      />
      {chosen && (
        <StudentSheet
          course={course}
          blocks={report.blocks}
          student={chosen}
          onOpenBlock={openBlock}
          onClose={() => setChosenId(null)}
        />
      )}
    </>
  );
}
