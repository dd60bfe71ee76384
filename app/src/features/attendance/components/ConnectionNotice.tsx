import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { blocksQuery } from '@/features/courses/queries';
import { useOnline } from '@/platform/connection';
import { useFormat } from '@/platform/format';
import { queryClient } from '@/platform/queries';
import { dotted } from '@/platform/text';
import { Notice } from '@/ui';
import { blockQuery } from '../data/blockCache';
import { useRegister } from '../data/registerStore';

/** Once shown it stays, so that Wi-Fi that comes and goes does not move the rows under a thumb. */
export function ConnectionNotice() {
  const isOnline = useOnline();
  const [wasOffline, setWasOffline] = useState(!isOnline);
  if (!isOnline && !wasOffline) setWasOffline(true);
  return wasOffline && <Status isOnline={isOnline} />;
}

const updatedAt = (blockId: string) =>
  queryClient.getQueryState(blockQuery(blockId).queryKey)?.dataUpdatedAt ||
  (queryClient.getQueryState(blocksQuery().queryKey)?.dataUpdatedAt ?? 0);

function Status({ isOnline }: { isOnline: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const count = useRegister(({ waiting }) => waiting.size);
  const lastUpdated = useRegister(({ block }) => updatedAt(block.id));
  if (!isOnline) {
    const detail = count > 0 ? t('attendance.connection.kept', { count }) : format.lastUpdated(lastUpdated);
    return <Notice icon="cloud-offline-outline" message={dotted(t('common.offline'), detail)} />;
  }
  if (count > 0)
    return <Notice icon="cloud-upload-outline" message={t('attendance.connection.sending', { count })} />;
  return <Notice icon="cloud-done-outline" tone="accent" message={t('attendance.connection.sent')} />;
}
