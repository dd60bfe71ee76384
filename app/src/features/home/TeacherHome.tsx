import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type Block, isInWindow } from '@university-staff/core/attendance';
import { useTranslation } from 'react-i18next';
import { RefusedMarks, WaitingMarks } from '@/features/attendance';
import { BlockRow } from '@/features/courses/BlockRow';
import { findCourse } from '@/features/courses/course';
import { useBlocks, useCourses } from '@/features/courses/queries';
import { upcomingOf } from '@/features/courses/schedule';
import { useNow, useToday } from '@/platform/clock';
import { useRefreshOnReturn } from '@/platform/useRefreshOnReturn';
import { Empty, QueryView, SectionTitle } from '@/ui';
import { ClassCard } from './ClassCard';
import { QuickAccess } from './QuickAccess';
import { Reminders } from './Reminders';

export function TeacherHome() {
  const isFocused = useIsFocused();
  const blocks = useBlocks(undefined, { isWatched: isFocused });
  useRefreshOnReturn(blocks);
  return (
    <>
      <RefusedMarks />
      {/* Under an open block, it would redraw at every tap. */}
      {isFocused && <WaitingMarks />}
      <QueryView query={blocks}>{(term) => <TeachingDay blocks={term} />}</QueryView>
      <QuickAccess />
    </>
  );
}

function TeachingDay({ blocks }: { blocks: Block[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const courses = useCourses().data;
  const now = useNow();
  const today = useToday();

  const upcoming = upcomingOf(blocks, now);
  const todays = blocks.filter(({ date }) => date === today);
  // The class that is on has the black card to itself.
  const listed = todays.filter((block) => block !== upcoming || !isInWindow(block, now));
  const nameOf = (block: Block) =>
    findCourse(courses, block.sectionId)?.name ?? t('home.blockNo', { number: block.blockNo });

  return (
    <>
      <Reminders blocks={blocks} courses={courses} />
      {upcoming && (
        <ClassCard
          block={upcoming}
          title={nameOf(upcoming)}
          course={findCourse(courses, upcoming.sectionId)}
        />
      )}
      {(listed.length > 0 || todays.length === 0) && <SectionTitle>{t('home.today')}</SectionTitle>}
      {todays.length === 0 && (
        <Empty icon="cafe-outline" title={t('home.noClasses')} message={t('home.noClassesHint')} />
      )}
      {listed.map((block) => (
        <BlockRow
          key={block.id}
          block={block}
          course={findCourse(courses, block.sectionId)}
          title={nameOf(block)}
          onPress={() => navigation.navigate('Block', { blockId: block.id })}
        />
      ))}
    </>
  );
}
