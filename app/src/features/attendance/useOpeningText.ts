import { opensAt, type Block } from '@university-staff/core/attendance';
import { useTranslation } from 'react-i18next';
import { useToday, wallClock } from '@/platform/clock';
import { useFormat } from '@/platform/format';

export function useOpeningText(block: Pick<Block, 'startsAt'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { date, time } = wallClock(opensAt(block));
  return date === useToday()
    ? t('attendance.state.opensAt', { time })
    : t('attendance.state.opensOn', { day: format.day(date, 'long'), time });
}
