import { daysBetween } from '@university-staff/core/calendar';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/platform/clock';
import { useFormat } from '@/platform/format';

/** Words a coming day as briefly as is clear: "today", "tomorrow", "Fri", then "Fri 23 Apr". */
export function useRelativeDay() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  return (day: string) => {
    const distance = daysBetween(today, day);
    if (distance === 0) return t('courses.today');
    if (distance === 1) return t('courses.tomorrow');
    return format.day(day, distance < 7 ? 'weekday' : 'short');
  };
}
