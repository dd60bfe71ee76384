import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { finalRefusalOf } from '@/platform/api';
import { DetailHeader, QueryView, Screen } from '@/ui';
import { blockQuery } from '../data/blockCache';
import { useLiveBlock } from '../data/live';
import { RegisterContext, useRegisterStore } from '../data/registerStore';
import { RefusedMarks } from './RefusedMarks';

interface Props {
  blockId: string;
  children: (isLive: boolean) => ReactNode;
}

/** Shows a block as soon as the device knows it, and keeps it live. Give it the block's id as its key. */
export function BlockLoader({ blockId, children }: Props) {
  const { t } = useTranslation();
  const store = useRegisterStore(blockId);
  const isKnown = useStore(store, ({ register }) => register !== null);
  // Marks reach the screen through the store, so this redraws for none of them.
  const { data: isFetched = false, error } = useQuery({ ...blockQuery(blockId), select: Boolean });
  const isLive = useLiveBlock(blockId, isFetched || error !== null);

  if (isKnown && !finalRefusalOf(error))
    return <RegisterContext value={store}>{children(isLive)}</RegisterContext>;
  return (
    <Screen header={<DetailHeader title={t('attendance.title')} />}>
      <RefusedMarks blockId={blockId} />
      <Unavailable blockId={blockId} />
    </Screen>
  );
}

function Unavailable({ blockId }: { blockId: string }) {
  const query = useQuery({ ...blockQuery(blockId), enabled: false });
  return <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>;
}
