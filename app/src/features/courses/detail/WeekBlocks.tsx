import type { Block } from '@university-staff/core/attendance';
import { mondayOf } from '@university-staff/core/calendar';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { capitalize } from '@/platform/text';
import { SectionTitle, Stack } from '@/ui';
import { BlockRow } from '../BlockRow';
import type { Course } from '../course';
import type { Week } from '../schedule';

interface Props {
  course: Course;
  week: Week;
  onOpenBlock: (block: Block) => void;
}

export function WeekBlocks({ course, week: { monday, blocks }, onOpenBlock }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  return (
    <Stack gap="sm">
      <SectionTitle>
        {monday === mondayOf(today)
          ? t('courses.blocks.thisWeek')
          : t('courses.blocks.week', { day: format.day(monday, 'dayMonth') })}
      </SectionTitle>
      {blocks.map((block) => (
        <BlockRow
          key={block.id}
          block={block}
          course={course}
          title={capitalize(block.date === today ? t('courses.today') : format.day(block.date))}
          onPress={() => onOpenBlock(block)}
        />
      ))}
    </Stack>
  );
}
