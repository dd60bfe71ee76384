import { canEditEntry, type LogbookEntry } from '@university-staff/core/logbook';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/platform/clock';
import { useStaff } from '@/platform/session';

/** Says why this person cannot edit the entry, or nothing if they can. */
export function useEditLock(entry: LogbookEntry | undefined) {
  const { t } = useTranslation();
  const { id } = useStaff();
  const now = useNow();
  if (!entry || canEditEntry(entry, id, now)) return undefined;
  return t(entry.authorId === id ? 'logbook.locked' : 'logbook.anothers');
}
