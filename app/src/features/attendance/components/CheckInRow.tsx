import type { RosterRow } from '@university-staff/core/attendance';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sectionLabels, type Course } from '@/features/courses/course';
import { dotted } from '@/platform/text';
import { Avatar, Badge, Card, markStatusTones, Row, space, Stack, Text } from '@/ui';
import type { Student } from '../data/register';
import { markLabel, markTime } from '../markLabel';
import { SharedDeviceFlag } from './SharedDeviceFlag';

interface Props {
  row: RosterRow;
  course: Course | null | undefined;
  isWaiting: boolean;
  onInspect: (student: Student) => void;
}

export const CheckInRow = memo(function CheckInRow({ row, course, isWaiting, onInspect }: Props) {
  const { t } = useTranslation();
  const { name, sectionIds, mark } = row;
  return (
    <Card onPress={() => onInspect(row)} style={styles.card}>
      <Avatar name={name} />
      <Stack grow>
        <Text variant="strong">{name}</Text>
        <Row spread wrap gap="xs">
          <Text variant="meta">
            {dotted(
              ...sectionLabels(course, sectionIds),
              isWaiting ? t('attendance.waiting') : markTime(mark),
            )}
          </Text>
          <Badge tone={mark ? markStatusTones[mark.status] : 'neutral'} label={markLabel(t, mark)} />
        </Row>
        {mark?.sharedDevice && <SharedDeviceFlag />}
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    paddingHorizontal: space.md,
    paddingVertical: space.between,
  },
});
