import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { finalRefusalOf, reasonOf } from '@/platform/api';
import { useOnline } from '@/platform/connection';
import { useFormat } from '@/platform/format';
import { Empty } from './Empty';
import { Notice } from './Notice';
import { colors, space } from './theme';

/** The part of a React Query result that a screen shows. */
interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

interface Props<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  /** For a screen that tells the age of its data in its own way. */
  quiet?: boolean;
}

/** Tells loading, failed and offline apart. Stored data always shows, with its age once it may be out of date. */
export function QueryView<Data>({ query, children, quiet }: Props<Data>) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const retry = { label: t('common.retry'), onPress: () => void query.refetch() };

  if (query.data !== undefined) {
    const showsAge = !quiet && (!online || Boolean(query.error));
    const cause = t(online ? 'common.notRefreshed' : 'common.offline');
    return (
      <>
        {showsAge && (
          <Notice
            icon="cloud-offline-outline"
            message={`${cause} · ${format.lastUpdated(query.dataUpdatedAt)}`}
            action={online ? retry : undefined}
          />
        )}
        {children(query.data)}
      </>
    );
  }
  if (!online) {
    return (
      <Empty
        icon="cloud-offline-outline"
        title={t('common.needsConnection')}
        message={t('common.notStored')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    const refusal = finalRefusalOf(query.error);
    if (refusal) return <Empty icon="alert-circle-outline" title={t(`common.refusal.${refusal}`)} />;
    const reason = reasonOf(query.error);
    return (
      <Empty
        icon="alert-circle-outline"
        title={t('common.loadFailed')}
        message={t(reason === 'unreachable' ? 'common.noAnswer' : `common.refusal.${reason}`)}
        action={retry}
      />
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.ink}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xl } });
