import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '@/navigation/routes';
import { useOnline } from '@/platform/connection';
import { dotted } from '@/platform/text';
import { useRefreshOnReturn } from '@/platform/useRefreshOnReturn';
import { Badge, Button, DetailHeader, Empty, QueryView, Row, Screen } from '@/ui';
import { type Course, sectionLabels } from './course';
import { CourseViews } from './detail/CourseViews';
import { ExportButton } from './export/ExportButton';
import { useCourse, useCourseAttendance } from './queries';

type Props = RootScreenProps<'Course'>;

export function CourseScreen({ route, navigation }: Props) {
  const { t } = useTranslation();
  const course = useCourse(route.params.sectionId);
  if (course.data) return <CourseDetail course={course.data} navigation={navigation} />;
  return (
    <Screen header={<DetailHeader title={t('common.screens.Courses')} />}>
      <QueryView query={course}>
        {() => <Empty icon="school-outline" title={t('courses.notYours')} />}
      </QueryView>
    </Screen>
  );
}

function CourseDetail({ course, navigation }: { course: Course } & Pick<Props, 'navigation'>) {
  const { t } = useTranslation();
  const online = useOnline();
  const report = useCourseAttendance(course.id);
  useRefreshOnReturn(report);

  const header = (
    <DetailHeader
      title={course.name}
      subtitle={dotted(
        sectionLabels(course).join(' + '),
        t('common.students', { count: course.studentCount }),
      )}
      trailing={course.isMerged && <Badge tone="accent" label={t('courses.merged')} />}
    />
  );
  const footer = (
    <Row gap="md">
      <Button
        grow
        icon={online ? 'megaphone-outline' : undefined}
        label={online ? t('courses.notify') : dotted(t('courses.notifyBriefly'), t('common.needsConnection'))}
        disabled={!online}
        onPress={() => navigation.navigate('Notify', { sectionId: course.id })}
      />
      <ExportButton course={course} />
    </Row>
  );
  return (
    <Screen scroll={false} header={header} footer={footer}>
      <QueryView query={report}>
        {(data) => <CourseViews course={course} report={data} onRefresh={report.refetch} />}
      </QueryView>
    </Screen>
  );
}
