import { useNavigation } from '@react-navigation/native';
import type { RefusalReason } from '@university-staff/core/contract';
import { useTranslation } from 'react-i18next';
import { findCourse } from '@/features/courses/course';
import { useBlocks, useCourseRoster, useCourses } from '@/features/courses/queries';
import { reasonMessage } from '@/platform/errorMessage';
import { useFormat } from '@/platform/format';
import type { QueueItem } from '@/platform/queue';
import { dotted } from '@/platform/text';
import { Notice } from '@/ui';
import { markQueue } from '../data/markQueue';
import type { QueuedMark } from '../data/register';

const NAMES_SHOWN = 3;

interface Refused {
  blockId: string;
  reason: RefusalReason;
  items: QueueItem<QueuedMark>[];
}

function groupsOf(refused: QueueItem<QueuedMark>[]) {
  const groups = new Map<string, Refused>();
  for (const item of refused) {
    const { refusal: reason, payload } = item;
    if (!reason) continue;
    const key = `${reason}/${payload.blockId}`;
    const group = groups.get(key) ?? { blockId: payload.blockId, reason, items: [] };
    group.items.push(item);
    groups.set(key, group);
  }
  return [...groups];
}

/** Marks that the server refused, with the reason. On a block they can be dismissed; elsewhere they lead to it. */
export function RefusedMarks({ blockId }: { blockId?: string }) {
  const refused = markQueue.useItems(
    ({ refusal, payload }) => refusal !== null && (blockId ?? payload.blockId) === payload.blockId,
  );
  return groupsOf(refused).map(([key, group]) => (
    <RefusedNotice key={key} {...group} isOnBlock={blockId !== undefined} />
  ));
}

function RefusedNotice({ blockId, reason, items, isOnBlock }: Refused & { isOnBlock: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const block = useBlocks().data?.find(({ id }) => id === blockId);
  const course = findCourse(useCourses().data, block?.sectionId);
  const roster = useCourseRoster(course?.id).data;
  const studentIds = [...new Set(items.map(({ payload }) => payload.studentId))];
  const heading = t('attendance.refused.heading', { count: studentIds.length });

  if (!isOnBlock) {
    const message = dotted(heading, course?.name, block && format.day(block.date));
    return (
      <Notice
        tone="danger"
        message={message}
        onPress={() => navigation.navigate('Block', { blockId, view: 'manual' })}
      />
    );
  }
  const names = studentIds
    .slice(0, NAMES_SHOWN)
    .map((id) => roster?.find(({ studentId }) => studentId === id)?.name ?? id);
  if (studentIds.length > NAMES_SHOWN)
    names.push(t('attendance.refused.more', { count: studentIds.length - NAMES_SHOWN }));
  return (
    <Notice
      tone="danger"
      message={[`${heading}: ${reasonMessage(reason)}`, ...names].join('\n')}
      action={{
        label: t('attendance.refused.dismiss'),
        onPress: () => void markQueue.dismiss(items.map(({ id }) => id)),
      }}
    />
  );
}
