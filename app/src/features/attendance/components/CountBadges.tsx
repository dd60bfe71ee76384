import { MarkStatus } from '@university-staff/core/attendance';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Badge, markStatusTones, Row } from '@/ui';
import { unmarkedCount } from '../data/register';
import { useRegister } from '../data/registerStore';

export function CountBadges() {
  const { t } = useTranslation();
  const counts = useRegister(useShallow((register) => register.counts));
  return (
    <Row wrap gap="xs">
      {MarkStatus.options.map((status) => (
        <Badge
          key={status}
          tone={markStatusTones[status]}
          label={t(`attendance.count.${status}`, { count: counts[status] })}
        />
      ))}
      <Badge label={t('attendance.count.left', { count: unmarkedCount(counts) })} />
    </Row>
  );
}
