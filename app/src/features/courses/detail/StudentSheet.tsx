import { type Block, MarkStatus } from '@university-staff/core/attendance';
import { statusAt, type StudentAttendance } from '@university-staff/core/courses';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/platform/format';
import { capitalize, dotted } from '@/platform/text';
import {
  Badge,
  colors,
  Empty,
  HeroCard,
  markStatusTones,
  ProgressBar,
  Row,
  Sheet,
  size,
  space,
  Stack,
  Text,
  Touchable,
} from '@/ui';
import { type Course, sectionLabels } from '../course';
import { useMinimum } from './useMinimum';

interface Props {
  course: Course;
  /** The report's blocks, which the student's marks follow. */
  blocks: readonly Block[];
  student: StudentAttendance;
  onOpenBlock: (block: Block) => void;
  onClose: () => void;
}

/** The blocks that the student has a mark in, or that their section has held; newest first. */
function historyOf(student: StudentAttendance, blocks: readonly Block[]) {
  const wasHeld = ({ state, sectionIds }: Block) =>
    ['open', 'closed', 'incomplete'].includes(state) &&
    sectionIds.some((id) => student.sectionIds.includes(id));
  return blocks
    .map((block, index) => ({ block, status: statusAt(student, index) }))
    .filter(({ block, status }) => status !== null || wasHeld(block))
    .reverse();
}

export function StudentSheet({ course, blocks, student, onOpenBlock, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const history = historyOf(student, blocks);
  const about = dotted(
    student.studentId,
    sectionLabels(course, student.sectionIds).join(' + '),
    !student.enrolled && t('courses.roster.left'),
  );
  return (
    <Sheet visible title={student.name} message={about} onClose={onClose}>
      {history.length === 0 ? (
        <Empty icon="calendar-outline" title={t('courses.student.noBlocks')} />
      ) : (
        <Standing student={student} />
      )}
      <Stack>
        {history.map(({ block, status }) => (
          <Touchable key={block.id} onPress={() => onOpenBlock(block)} style={styles.block}>
            <Stack grow>
              <Text variant="strong">{dotted(capitalize(format.day(block.date)), block.start)}</Text>
              {block.state !== 'closed' && (
                <Text variant="meta">
                  {dotted(t(`common.blockState.${block.state}`), t('courses.student.notCounted'))}
                </Text>
              )}
            </Stack>
            {status ? (
              <Badge tone={markStatusTones[status]} label={t(`common.markStatus.${status}`)} />
            ) : (
              // Closing marks everyone on the roster, so whoever lacks a mark there was not on it.
              <Badge
                label={t(
                  block.state === 'closed' ? 'courses.student.notOnRoster' : 'common.markStatus.unmarked',
                )}
              />
            )}
          </Touchable>
        ))}
      </Stack>
    </Sheet>
  );
}

function Standing({ student }: Pick<Props, 'student'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const minimum = useMinimum();
  return (
    <HeroCard>
      <Row spread>
        <Text variant="figure" color="onHero">
          {student.rate === null ? '–' : format.percent(student.rate, student.atRisk)}
        </Text>
        {student.atRisk && (
          <Badge tone="danger" icon="trending-down" label={t('courses.roster.below', { minimum })} />
        )}
      </Row>
      <ProgressBar onHero value={student.rate ?? 0} />
      <Row spread wrap>
        {MarkStatus.options.map((status) => (
          <Text key={status} variant="metaStrong" color="heroMuted">
            {t(`common.markStatus.${status}`)} {student[status]}
          </Text>
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  block: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.track,
  },
});
