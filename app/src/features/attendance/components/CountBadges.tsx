import { MarkStatus } from '@university-staff/core/attendance';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Badge, markStatusTones, Row, Stack, useIsNarrow } from '@/ui';
import { unmarkedCount } from '../data/register';
import { useRegister } from '../data/registerStore';

export function CountBadges() {
  const { t } = useTranslation();
  const counts = useRegister(useShallow((register) => register.counts));
  const badges = [
    ...MarkStatus.options.map((status) => (
      <Badge
        key={status}
        tone={markStatusTones[status]}
        label={t(`attendance.count.${status}`, { count: counts[status] })}
      />
    )),
    <Badge key="left" label={t('attendance.count.left', { count: unmarkedCount(counts) })} />,
  ];
  // Where four barely fit, wrapping after a tap would move the rows under the thumb, so the break is fixed.
  const lines = useIsNarrow() ? [badges.slice(0, 2), badges.slice(2)] : [badges];
  return (
    <Stack gap="xs">
      {lines.map((line, index) => (
        <Row key={index} wrap gap="xs">
          {line}
        </Row>
      ))}
    </Stack>
  );
}
