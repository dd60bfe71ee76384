import { useNavigation } from '@react-navigation/native';
import type { Block } from '@university-staff/core/attendance';
import { useTranslation } from 'react-i18next';
import { type Course, findCourse } from '@/features/courses/course';
import { IncompleteBlocks } from '@/features/courses/IncompleteBlocks';
import { incompleteOf, leftOpenOf } from '@/features/courses/schedule';
import { useNews } from '@/features/news';
import { useNow } from '@/platform/clock';
import { Notice } from '@/ui';

interface Props {
  blocks: Block[];
  courses: Course[] | undefined;
}

/** The attendance that is still owed: incomplete blocks, and classes that have ended but can be closed in time. */
export function Reminders({ blocks, courses }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  // Home holds only the current terms' blocks, so an earlier term's are known by their alerts.
  const ofEarlierTerms = (useNews().data ?? []).flatMap(({ blockId, block }) =>
    blockId && block && !blocks.some(({ id }) => id === blockId) ? { ...block, id: blockId } : [],
  );
  return (
    <>
      <IncompleteBlocks look="banner" blocks={[...incompleteOf(blocks, courses), ...ofEarlierTerms]} />
      {leftOpenOf(blocks, now).map(({ id, sectionId, room, end }) => (
        <Notice
          key={id}
          tone="accent"
          icon="lock-open-outline"
          message={t('home.leftOpen', { course: findCourse(courses, sectionId)?.name ?? room, time: end })}
          onPress={() => navigation.navigate('Block', { blockId: id, view: 'manual' })}
        />
      ))}
    </>
  );
}
