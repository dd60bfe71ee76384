import type { NewsItem } from '@university-staff/core/news';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/platform/format';
import { capitalize, dotted } from '@/platform/text';

/** News reads as published. An attendance alert is worded here, in the reader's language. */
export function useNewsText({ title, body, sourcePortal, block }: NewsItem) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!block) return { title, body, source: sourcePortal };
  const when = dotted(capitalize(format.day(block.date)), `${block.start}–${block.end}`, block.room);
  return {
    title: t('news.alertTitle', { course: block.courseName }),
    body: t('news.alertBody', { when }),
    source: t('news.alertSource'),
  };
}
