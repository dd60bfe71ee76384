import { useQuery } from '@tanstack/react-query';
import { attendanceRoutes, type Block } from '@university-staff/core/attendance';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Course } from '@/features/courses/course';
import { useBlocks, useCourse } from '@/features/courses/queries';
import type { RootScreenProps } from '@/navigation/routes';
import { routeQuery } from '@/platform/queries';
import { DetailHeader, Empty, QueryView, Screen } from '@/ui';
import { useEntries } from './entries';
import { EntryForm } from './EntryForm';

export function LogbookEditorScreen({ route }: RootScreenProps<'LogbookEditor'>) {
  const { blockId, entryId } = route.params;
  const listed = useBlocks().data?.find(({ id }) => id === blockId);
  const fetched = useQuery({
    ...routeQuery(attendanceRoutes.block, { params: { id: blockId } }),
    enabled: !listed,
  });
  const block = listed ?? fetched.data;
  const course = useCourse(block?.sectionId);
  if (!block) return <Awaiting query={fetched} />;
  if (!course.data) return <Awaiting query={course} />;
  return <Editor key={`${blockId}/${entryId}`} course={course.data} block={block} entryId={entryId} />;
}

function Editor({ course, block, entryId }: { course: Course; block: Block; entryId: string | undefined }) {
  const { query, entries } = useEntries(course.id);
  const ofBlock = entries.filter(({ blockId }) => blockId === block.id);
  const edited = ofBlock.find(({ id }) => id === entryId);
  // Saving an edit before its entry has loaded would blank the other fields.
  if (entryId && !edited) return <Awaiting query={query} />;
  return <EntryForm course={course} block={block} entries={ofBlock} edited={edited} />;
}

function Awaiting({ query }: Pick<ComponentProps<typeof QueryView<unknown>>, 'query'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<DetailHeader title={t('logbook.title')} />}>
      <QueryView query={query}>
        {() => <Empty icon="book-outline" title={t('common.refusal.not_found')} />}
      </QueryView>
    </Screen>
  );
}
