import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { attendanceRoutes, type HistoryEntry } from '@university-staff/core/attendance';
import { useTranslation } from 'react-i18next';
import { sectionLabels } from '@/features/courses/course';
import { useCourse } from '@/features/courses/queries';
import { useFormat } from '@/platform/format';
import { routeQuery } from '@/platform/queries';
import { dotted } from '@/platform/text';
import {
  Badge,
  Button,
  Card,
  ListRow,
  markStatusTones,
  Notice,
  QueryView,
  Row,
  Sheet,
  Stack,
  Text,
} from '@/ui';
import type { Student } from '../data/register';
import { useBlock, useRegister } from '../data/registerStore';
import { markLabel } from '../markLabel';
import { MarkToggles } from './MarkToggles';

interface Props {
  student: Student;
  onClose: () => void;
}

/** One student's mark, and who changed it and when, newest first. */
export function MarkSheet({ student, onClose }: Props) {
  const { studentId, name, sectionIds } = student;
  const { t } = useTranslation();
  const { block, refusal } = useBlock();
  const mark = useRegister(({ marks }) => marks.get(studentId));
  const isWaiting = useRegister(({ waiting }) => waiting.has(studentId));
  const labels = sectionLabels(useCourse(block.sectionId).data, sectionIds);
  const query = routeQuery(attendanceRoutes.history, { params: { id: block.id } });
  const history = useQuery({
    ...query,
    // A change asks anew, since a request already on its way would answer without it.
    queryKey: [...query.queryKey, isWaiting, mark?.markedAt],
    placeholderData: keepPreviousData,
    meta: { stored: false },
    gcTime: 0,
    select: (entries) => entries.filter((entry) => entry.studentId === studentId).reverse(),
  });

  // At the foot, the buttons stay where they are as the history grows.
  const footer = (
    <>
      <Card>
        <Row gap="xs">
          <Stack grow>
            <Text variant="strong">{markLabel(t, mark)}</Text>
            {isWaiting && <Text variant="meta">{t('attendance.waiting')}</Text>}
          </Stack>
          <MarkToggles student={student} status={mark?.status} disabled={refusal('mark') !== null} />
        </Row>
      </Card>
      <Button label={t('attendance.done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet visible title={name} message={dotted(studentId, ...labels)} onClose={onClose} footer={footer}>
      {mark?.sharedDevice && (
        <Notice tone="warning" icon="phone-portrait-outline" message={t('attendance.history.sharedDevice')} />
      )}
      <QueryView query={history}>
        {(entries) =>
          entries.length === 0 ? (
            <Text variant="meta">{t('attendance.history.none')}</Text>
          ) : (
            entries.map((entry, index) => <Change key={index} entry={entry} />)
          )
        }
      </QueryView>
    </Sheet>
  );
}

function Change({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, authorName, markedAt } = entry;
  return (
    <ListRow
      title={authorName ?? t('attendance.history.byStudent')}
      detail={format.moment(markedAt)}
      badge={
        <Badge
          tone={status ? markStatusTones[status] : 'neutral'}
          label={status ? markLabel(t, entry) : t('attendance.history.cleared')}
        />
      }
    />
  );
}
