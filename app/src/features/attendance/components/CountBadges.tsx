import { MarkStatus } from '@university-staff/core/attendance';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Badge, markStatusTones, Row } from '@/ui';
import { unmarkedCount } from '../data/register';
import { useRegister } from '../data/registerStore';

export function CountBadges() {
  const { t } = useTranslation();
  const counts = useRegister(useShallow((register) => register.counts));
  return (
    // One line whatever the figures: wrapping after a tap would move the rows under the thumb.
    <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false}>
      <Row gap="xs">
        {MarkStatus.options.map((status) => (
          <Badge
            key={status}
            tone={markStatusTones[status]}
            label={t(`attendance.count.${status}`, { count: counts[status] })}
          />
        ))}
        <Badge label={t('attendance.count.left', { count: unmarkedCount(counts) })} />
      </Row>
    </ScrollView>
  );
}
