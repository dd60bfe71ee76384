import { useTranslation } from 'react-i18next';
import { Empty, QueryView, Stack } from '@/ui';
import { useEntries } from './entries';
import { EntryCard } from './EntryCard';

export function LogbookList({ sectionId }: { sectionId: string }) {
  const { t } = useTranslation();
  const { query, entries } = useEntries(sectionId);
  return (
    <Stack gap="sm">
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
      <QueryView query={query} quiet>
        {() =>
          entries.length === 0 && (
            <Empty icon="book-outline" title={t('logbook.empty')} message={t('logbook.emptyHint')} />
          )
        }
      </QueryView>
    </Stack>
  );
}
