import { useTranslation } from 'react-i18next';
import { useCourse } from '@/features/courses/queries';
import type { RootScreenProps } from '@/navigation/routes';
import { DetailHeader, Empty, QueryView, Screen } from '@/ui';
import { AlertForm } from './AlertForm';

export function NotifyScreen({ route }: RootScreenProps<'Notify'>) {
  const { t } = useTranslation();
  const course = useCourse(route.params.sectionId);
  if (course.data) return <AlertForm course={course.data} blockId={route.params.blockId} />;
  return (
    <Screen header={<DetailHeader title={t('alerts.screen')} />}>
      <QueryView query={course}>
        {() => <Empty icon="megaphone-outline" title={t('common.refusal.not_found')} />}
      </QueryView>
    </Screen>
  );
}
