import { useQuery } from '@tanstack/react-query';
import { attendanceRoutes } from '@university-staff/core/attendance';
import { useTranslation } from 'react-i18next';
import { useBlocks, useCourse } from '@/features/courses/queries';
import type { RootScreenProps } from '@/navigation/routes';
import { routeQuery } from '@/platform/queries';
import { DetailHeader, Empty, QueryView, Screen } from '@/ui';
import { EntryForm } from './EntryForm';

export function LogbookEditorScreen({ route }: RootScreenProps<'LogbookEditor'>) {
  const { t } = useTranslation();
  const { blockId, entryId } = route.params;
  const listed = useBlocks().data?.find(({ id }) => id === blockId);
  const fetched = useQuery({
    ...routeQuery(attendanceRoutes.block, { params: { id: blockId } }),
    enabled: !listed,
  });
  const block = listed ?? fetched.data;
  const course = useCourse(block?.sectionId);
  if (block && course.data)
    return <EntryForm key={`${blockId}/${entryId}`} block={block} course={course.data} entryId={entryId} />;
  return (
    <Screen header={<DetailHeader title={t('logbook.title')} />}>
      <QueryView<unknown> query={block ? course : fetched}>
        {() => <Empty icon="book-outline" title={t('common.refusal.not_found')} />}
      </QueryView>
    </Screen>
  );
}
