import { currentTerms } from '@university-staff/core/courses';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/platform/clock';
import { dotted } from '@/platform/text';
import { useRefreshOnReturn } from '@/platform/useRefreshOnReturn';
import { Chips, Empty, Notice, QueryView, Screen, TabHeader } from '@/ui';
import { CourseCard } from './CourseCard';
import { refreshTeaching, useBlocks, useCourses, useTerms } from './queries';
import { blocksOf } from './schedule';

/** No term has an empty id. */
const CURRENT = '';

/** The current terms together, as the server lists them by default, and then each of the others. */
function useTermOptions() {
  const terms = useTerms().data ?? [];
  const current = currentTerms(terms, useToday());
  return [
    { value: CURRENT, label: current.map(({ name }) => name).join(' + ') },
    ...terms.filter((term) => !current.includes(term)).map(({ id, name }) => ({ value: id, label: name })),
  ];
}

export function CoursesScreen() {
  const { t } = useTranslation();
  const terms = useTermOptions();
  const [term, setTerm] = useState(CURRENT);
  const courses = useCourses(term || undefined);
  const blocks = useBlocks(term || undefined);
  useRefreshOnReturn(courses);
  useRefreshOnReturn(blocks);

  const count = courses.data?.length ?? 0;
  const subtitle = dotted(
    terms.find(({ value }) => value === term)?.label,
    count > 0 && t('courses.count', { count }),
  );
  return (
    <Screen
      header={<TabHeader title={t('common.screens.Courses')} subtitle={subtitle} />}
      onRefresh={() => Promise.all([courses.refetch(), refreshTeaching()])}
    >
      {terms.length > 1 && (
        <Chips label={t('courses.term')} options={terms} value={term} onChange={setTerm} />
      )}
      {blocks.isError && courses.isSuccess && (
        <Notice
          message={t('common.notRefreshed')}
          action={{ label: t('common.retry'), onPress: () => void blocks.refetch() }}
        />
      )}
      <QueryView query={courses}>
        {(list) =>
          list.length === 0 ? (
            <Empty icon="school-outline" title={t('courses.empty')} message={t('courses.emptyHint')} />
          ) : (
            list.map((course) => (
              <CourseCard
                key={course.id}
                course={course}
                blocks={blocks.data && blocksOf(course, blocks.data)}
              />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
