import type { StudentAttendance } from '@university-staff/core/courses';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/platform/format';
import { dotted } from '@/platform/text';
import { Badge, PersonRow } from '@/ui';
import { type Course, sectionLabels } from '../course';

interface Props {
  course: Course;
  student: StudentAttendance;
  onPress: () => void;
}

export function StudentRow({ course, student, onPress }: Props) {
  const { t } = useTranslation();
  const { present, absent, justified } = student;
  const place = course.isMerged ? sectionLabels(course, student.sectionIds).join(' + ') : student.studentId;
  const detail = dotted(
    student.enrolled ? place : t('courses.roster.left'),
    present + absent > 0 && t('courses.roster.attended', { present, counted: present + absent }),
    justified > 0 && t('courses.roster.justified', { count: justified }),
  );
  return (
    <PersonRow
      name={student.name}
      detail={detail}
      trailing={<RateBadge student={student} />}
      onPress={onPress}
    />
  );
}

function RateBadge({ student: { rate, atRisk, enrolled } }: Pick<Props, 'student'>) {
  const format = useFormat();
  if (rate === null) return null;
  const label = format.percent(rate, atRisk);
  if (!enrolled) return <Badge label={label} />;
  return atRisk ? (
    <Badge tone="danger" icon="trending-down" label={label} />
  ) : (
    <Badge tone="success" label={label} />
  );
}
