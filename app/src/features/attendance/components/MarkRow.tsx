import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { dotted } from '@/platform/text';
import { size, space, surface, Text, textGrowth, Touchable, useIsNarrow } from '@/ui';
import type { Student } from '../data/register';
import { useRegister } from '../data/registerStore';
import { markLabel, markTime } from '../markLabel';
import { MarkToggles } from './MarkToggles';
import { SharedDeviceFlag } from './SharedDeviceFlag';

interface Props {
  student: Student;
  disabled: boolean;
  onInspect: (student: Student) => void;
}

export const MarkRow = memo(function MarkRow({ student, disabled, onInspect }: Props) {
  const { t } = useTranslation();
  const { studentId, name } = student;
  // Every row's selectors run on every tap, so they only look up; the wording waits for a redraw.
  const mark = useRegister(useShallow(({ marks }) => marks.get(studentId)));
  const isWaiting = useRegister(({ waiting }) => waiting.has(studentId));
  const { status, sharedDevice } = mark ?? {};
  const label = markLabel(t, mark);
  const note = isWaiting ? t('attendance.waiting') : mark?.source === 'code' && markTime(mark);
  const isNarrow = useIsNarrow();
  const title = <Text variant="strong">{name}</Text>;

  return (
    <View role="group" aria-label={name} style={styles.card}>
      {isNarrow && title}
      <View style={styles.line}>
        <Touchable
          aria-label={dotted(
            name,
            label,
            note,
            sharedDevice && t('attendance.sharedDevice'),
            t('attendance.history.open'),
          )}
          onPress={() => onInspect(student)}
          style={styles.person}
        >
          {!isNarrow && title}
          {/* A line that wrapped after a tap would move the next row from under the thumb. */}
          <Text variant="meta" numberOfLines={isNarrow ? 2 : 1} maxFontSizeMultiplier={textGrowth.limited}>
            {isNarrow ? [label, note].filter(Boolean).join('\n') : dotted(label, note)}
          </Text>
          {sharedDevice && <SharedDeviceFlag />}
        </Touchable>
        <MarkToggles student={student} status={status} disabled={disabled} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { ...surface, padding: space.sm, paddingLeft: space.md, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  person: { flex: 1, minHeight: size.target, justifyContent: 'center' },
});
