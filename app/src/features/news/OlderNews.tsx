import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '@/platform/connection';
import { errorMessage } from '@/platform/errorMessage';
import { Button, Notice, space, Stack } from '@/ui';
import type { useNews } from './queries';

export function OlderNews({ news }: { news: ReturnType<typeof useNews> }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (!news.hasNextPage) return null;
  return (
    <Stack gap="sm" style={styles.footer}>
      {online && news.isFetchNextPageError && <Notice tone="danger" message={errorMessage(news.error)} />}
      <Button
        variant="secondary"
        label={t('news.older')}
        disabled={!online}
        busy={news.isFetchingNextPage}
        onPress={() => void news.fetchNextPage()}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: space.md } });
