import type { ImportMessage } from '@university-staff/core/import';
import { useLanguage } from '../locales';

/** Picks what the import said in the reader's language. */
export function useMessage() {
  const language = useLanguage();
  return ({ message, translations }: ImportMessage) => (language === 'es' ? translations.es : message);
}
