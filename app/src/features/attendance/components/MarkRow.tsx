import { MarkStatus } from '@university-staff/core/attendance';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { dotted } from '@/platform/text';
import {
  colors,
  Icon,
  type IconName,
  markStatusTones,
  radius,
  size,
  space,
  surface,
  Text,
  tones,
  Touchable,
} from '@/ui';
import { toggleMark } from '../data/marking';
import type { Student } from '../data/register';
import { useCurrentRegister, useRegister } from '../data/registerStore';
import { markLabel, markTime } from '../markLabel';
import { useIsNarrow } from '../useIsNarrow';
import { SharedDeviceFlag } from './SharedDeviceFlag';

const ICONS: Record<MarkStatus, IconName> = {
  present: 'checkmark',
  absent: 'close',
  justified: 'document-text-outline',
};

interface Props {
  student: Student;
  disabled: boolean;
  onInspect: (student: Student) => void;
}

export const MarkRow = memo(function MarkRow({ student, disabled, onInspect }: Props) {
  const { t } = useTranslation();
  const { studentId, name } = student;
  const currentRegister = useCurrentRegister();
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
          <Text variant="meta" numberOfLines={isNarrow ? 2 : 1}>
            {isNarrow ? [label, note].filter(Boolean).join('\n') : dotted(label, note)}
          </Text>
          {sharedDevice && <SharedDeviceFlag />}
        </Touchable>
        {MarkStatus.options.map((option) => {
          const isOn = option === status;
          const fill = colors[tones[markStatusTones[option]].text];
          return (
            <Touchable
              key={option}
              aria-label={`${t(`common.markStatus.${option}`)}: ${name}`}
              aria-pressed={isOn}
              accessibilityState={{ selected: isOn }}
              disabled={disabled}
              onPress={() => void toggleMark(currentRegister(), studentId, option)}
              style={[
                styles.toggle,
                isOn && { backgroundColor: fill, borderColor: fill },
                disabled && styles.disabled,
              ]}
            >
              <Icon name={ICONS[option]} color={isOn ? 'onHero' : 'neutral'} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { ...surface, padding: space.sm, paddingLeft: space.md, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  person: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  toggle: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  disabled: { opacity: 0.4 },
});
