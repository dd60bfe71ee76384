import { useQuery } from '@tanstack/react-query';
import { attendanceRoutes, type HistoryEntry } from '@university-staff/core/attendance';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { sectionLabels } from '@/features/courses/course';
import { useCourse } from '@/features/courses/queries';
import { useFormat } from '@/platform/format';
import { routeQuery } from '@/platform/queries';
import { dotted } from '@/platform/text';
import { Badge, Empty, ListRow, markStatusTones, Notice, QueryView, Sheet } from '@/ui';
import type { Student } from '../data/register';
import { useRegister } from '../data/registerStore';
import { markLabel } from '../markLabel';

interface Props {
  student: Student;
  onClose: () => void;
}

/** Who changed one student's mark and when, newest first. */
export function HistorySheet({ student: { studentId, name, sectionIds }, onClose }: Props) {
  const { t } = useTranslation();
  const block = useRegister((register) => register.block);
  const mark = useRegister(({ marks }) => marks.get(studentId));
  const isWaiting = useRegister(({ waiting }) => waiting.has(studentId));
  const labels = sectionLabels(useCourse(block.sectionId).data, sectionIds);
  const history = useQuery({
    ...routeQuery(attendanceRoutes.history, { params: { id: block.id } }),
    meta: { stored: false },
    gcTime: 0,
    select: (entries) => entries.filter((entry) => entry.studentId === studentId).reverse(),
  });
  const { refetch } = history;
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, isWaiting, mark?.markedAt]);

  return (
    <Sheet visible title={name} message={dotted(studentId, ...labels)} onClose={onClose}>
      {isWaiting && (
        <Notice icon="cloud-upload-outline" message={dotted(markLabel(t, mark), t('attendance.waiting'))} />
      )}
      {mark?.sharedDevice && (
        <Notice tone="warning" icon="phone-portrait-outline" message={t('attendance.history.sharedDevice')} />
      )}
      <QueryView query={history}>
        {(entries) =>
          entries.length === 0 ? (
            <Empty
              icon="time-outline"
              title={t('attendance.history.none')}
              message={t('attendance.history.noneHint')}
            />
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
      trailing={
        <Badge
          tone={status ? markStatusTones[status] : 'neutral'}
          label={status ? markLabel(t, entry) : t('attendance.history.cleared')}
        />
      }
    />
  );
}
