import type { Block } from '@university-staff/core/attendance';
import { addDays } from '@university-staff/core/calendar';
import { StyleSheet, View } from 'react-native';
import { type Course, findCourse } from '@/features/courses/course';
import { useToday } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { capitalize } from '@/platform/text';
import { useUniversity } from '@/platform/university';
import { colors, radius, size, space, Text } from '@/ui';
import { BlockTile } from './BlockTile';
import { Hatching } from './Hatching';

const BLOCK_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const GAP = 2;

interface Props {
  monday: string;
  blocks: Block[];
  courses: Course[] | undefined;
  holidays: string[];
}

export function WeekGrid({ monday, blocks, courses, holidays }: Props) {
  const format = useFormat();
  const today = useToday();
  const times = useUniversity()?.blockTimes;
  const days = Array.from({ length: 6 }, (_, index) => addDays(monday, index));
  const shade = (day: string) => holidays.includes(day) && styles.holiday;
  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <View style={styles.time} />
        {days.map((day) => (
          <View
            key={day}
            testID={`day-${day}`}
            style={[styles.day, shade(day), day === today && styles.today]}
          >
            <Text variant="tiny" color={day === today ? 'onHero' : 'ink'} maxFontSizeMultiplier={1.2}>
              {capitalize(format.day(day, 'weekday'))}
            </Text>
            <Text variant="row" color={day === today ? 'onHero' : 'ink'} maxFontSizeMultiplier={1.2}>
              {format.day(day, 'number')}
            </Text>
          </View>
        ))}
      </View>
      {BLOCK_NUMBERS.map((number) => (
        <View key={number} style={styles.row}>
          <View style={styles.time}>
            <Text variant="badge" maxFontSizeMultiplier={1.2}>
              {number}
            </Text>
            <Text variant="meta" maxFontSizeMultiplier={1} style={styles.start}>
              {times?.find(({ blockNo }) => blockNo === number)?.start}
            </Text>
          </View>
          {days.map((day) => (
            <View key={day} style={[styles.cell, shade(day)]}>
              {holidays.includes(day) && <Hatching />}
              {blocks
                .filter(({ date, blockNo }) => date === day && blockNo === number)
                .map((block) => (
                  <BlockTile key={block.id} block={block} course={findCourse(courses, block.sectionId)} />
                ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaching into the gutter keeps six columns 44 wide on a phone of 320.
  grid: { gap: GAP, marginLeft: -space.gutter + space.xs, marginRight: -space.card },
  row: { flexDirection: 'row', gap: GAP },
  time: { width: 32, alignItems: 'center', justifyContent: 'center' },
  start: { fontSize: 10, lineHeight: 14 },
  day: { flex: 1, alignItems: 'center', paddingVertical: space.xs, borderRadius: radius.badge },
  today: { backgroundColor: colors.ink },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button,
    gap: GAP,
    borderRadius: radius.badge,
    backgroundColor: colors.vacant,
    overflow: 'hidden',
  },
  holiday: { backgroundColor: colors.border },
});
