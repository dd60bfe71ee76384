import { wholePercent } from '@university-staff/core/courses';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { useTranslation } from 'react-i18next';
import type { Language } from '@/locales';
import { toServerTime, useToday, wallClock } from './clock';
import { useLanguage } from './i18n';

const DAY_PATTERNS = {
  /** Wednesday 14 April */
  long: { en: 'EEEE d MMMM', es: "EEEE d 'de' MMMM" },
  /** Wed 14 Apr */
  short: { en: 'EEE d MMM', es: 'EEE d MMM' },
  /** 14 Apr */
  dayMonth: { en: 'd MMM', es: 'd MMM' },
  /** 14 Apr 2027 */
  full: { en: 'd MMM yyyy', es: 'd MMM yyyy' },
  /** Apr */
  month: { en: 'MMM', es: 'MMM' },
  /** Wed */
  weekday: { en: 'EEE', es: 'EEE' },
  /** 14 */
  number: { en: 'd', es: 'd' },
};
export type DayStyle = keyof typeof DAY_PATTERNS;

/** Words a YYYY-MM-DD day. It goes through local noon, which no clock change or time zone moves off its date. */
export function formatDay(day: string, style: DayStyle, language: Language) {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  const locale = language === 'es' ? es : enGB;
  return format(new Date(year, month - 1, date, 12), DAY_PATTERNS[style][language], { locale });
}

/** Days, times and figures in the reader's language and on the university's clock. */
export function useFormat() {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();

  const day = (date: string, style: DayStyle = 'short') => formatDay(date, style, language);

  /** "09:51" today, and "13 Apr 09:51" on another day. */
  function moment(instant: string | number) {
    const { date, time } = wallClock(instant);
    if (date === today) return time;
    return `${day(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'full')} ${time}`;
  }

  /** React Query stamps its data with the phone's clock, which may be wrong. */
  const cacheTime = (dataUpdatedAt: number) => moment(toServerTime(dataUpdatedAt));

  return {
    day,
    moment,
    cacheTime,
    lastUpdated: (dataUpdatedAt: number) => t('common.lastUpdated', { time: cacheTime(dataUpdatedAt) }),
    percent: (rate: number, atRisk?: boolean) => t('common.percent', { value: wholePercent(rate, atRisk) }),
  };
}
