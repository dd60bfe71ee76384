import { useNavigation } from '@react-navigation/native';
import type { Block } from '@university-staff/core/attendance';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { dotted } from '@/platform/text';
import { Badge, Card, colors, ProgressBar, radius, Row, space, Stack, surface, Text, Touchable } from '@/ui';
import type { Course } from './course';
import { useCourseAttendance } from './queries';
import { IncompleteBlocks } from './IncompleteBlocks';
import { hasStarted, incompleteOf, upcomingOf } from './schedule';
import { useRelativeDay } from './useRelativeDay';

/** `blocks` are the course's own, or undefined until they have loaded. */
export function CourseCard({ course, blocks }: { course: Course; blocks: Block[] | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const codes = new Set(course.sections.map(({ code }) => code));
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Course', { sectionId: course.id })} style={styles.body}>
        <Stack gap="xs">
          <Row spread>
            <Text variant="label">{dotted(...codes)}</Text>
            {course.isMerged && <Badge tone="accent" icon="git-merge-outline" label={t('courses.merged')} />}
          </Row>
          <Text variant="section">{course.name}</Text>
          {course.isMerged && (
            <Text variant="meta">{t('courses.inAll', { count: course.studentCount })}</Text>
          )}
        </Stack>
        {course.sections.map(({ id, code, section, studentIds }) => (
          <Row key={id} spread wrap gap="xs" style={styles.section}>
            <Text variant="metaStrong">
              {dotted(course.isMerged && code, t('courses.section', { section }))}
            </Text>
            <Text variant="meta">{t('common.students', { count: studentIds.length })}</Text>
          </Row>
        ))}
        {blocks && <Progress courseId={course.id} blocks={blocks} />}
      </Touchable>
      {blocks && <IncompleteBlocks look="mark" blocks={incompleteOf(blocks, [course])} />}
    </Card>
  );
}

function Progress({ courseId, blocks }: { courseId: string; blocks: Block[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const relativeDay = useRelativeDay();
  const now = useNow();
  const upcoming = upcomingOf(blocks, now);
  const rate = useCourseAttendance(courseId).data?.rate;
  const when = (block: Block) =>
    hasStarted(block, now)
      ? t('courses.now')
      : t('courses.next', { when: `${relativeDay(block.date)} ${block.start}` });
  return (
    <>
      <Row spread wrap gap="xs">
        <Text variant="meta">
          {upcoming ? dotted(when(upcoming), upcoming.room) : t('courses.noMoreClasses')}
        </Text>
        <Text variant="metaStrong">
          {rate !== undefined &&
            (rate === null ? t('courses.noRate') : t('courses.rate', { percent: format.percent(rate) }))}
        </Text>
      </Row>
      <ProgressBar value={rate ?? 0} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm },
  section: {
    ...surface,
    backgroundColor: colors.page,
    borderRadius: radius.badge,
    paddingHorizontal: space.between,
    paddingVertical: space.sm,
  },
});
