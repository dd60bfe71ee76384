import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/platform/connection';
import { errorMessage } from '@/platform/errorMessage';
import { dotted } from '@/platform/text';
import { toast } from '@/platform/toast';
import { Button, IconButton, Row } from '@/ui';
import { reopenBlock } from '../data/blockActions';
import { useBlock } from '../data/registerStore';
import { useCancellationAlert } from '../useCancellationAlert';
import { CloseSheet } from './CloseSheet';

export function BlockFooter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { block, refusal } = useBlock();
  const cancelClass = useCancellationAlert();
  // Before its window opens a block has nothing to close, and is most often opened to call it off.
  const isEarly = block.state === 'scheduled' && refusal('open');
  const logbook = {
    icon: 'create-outline',
    variant: 'secondary',
    label: t('attendance.addLogbookEntry'),
    onPress: () => navigation.navigate('LogbookEditor', { blockId: block.id }),
  } as const;

  const isClosed = block.state === 'closed';
  if (isClosed && refusal('reopen')) return <Button {...logbook} />;
  return (
    <Row gap="md">
      {isClosed ? (
        <ReopenButton />
      ) : isEarly && cancelClass ? (
        <Button
          grow
          variant="secondary"
          icon="megaphone-outline"
          label={t('attendance.cancelClass')}
          onPress={cancelClass}
        />
      ) : (
        <CloseButton />
      )}
      <IconButton {...logbook} />
    </Row>
  );
}

function CloseButton() {
  const { t } = useTranslation();
  const { refusal } = useBlock();
  const isOnline = useOnline();
  const [isAsking, setAsking] = useState(false);
  const obstacle = refusal('close')
    ? t('attendance.close.notStarted')
    : !isOnline && t('common.needsConnection');
  return (
    <>
      <Button
        grow
        icon={obstacle ? undefined : 'lock-closed-outline'}
        label={obstacle ? dotted(t('common.close'), obstacle) : t('attendance.close.action')}
        disabled={Boolean(obstacle)}
        onPress={() => setAsking(true)}
      />
      {isAsking && <CloseSheet onClose={() => setAsking(false)} />}
    </>
  );
}

function ReopenButton() {
  const { t } = useTranslation();
  const { block } = useBlock();
  const isOnline = useOnline();
  const reopen = useMutation({ mutationFn: reopenBlock, onError: (error) => toast(errorMessage(error)) });
  return (
    <Button
      grow
      variant="secondary"
      icon={isOnline ? 'lock-open-outline' : undefined}
      label={
        isOnline
          ? t('attendance.reopen.until', { time: block.end })
          : dotted(t('attendance.reopen.action'), t('common.needsConnection'))
      }
      disabled={!isOnline}
      busy={reopen.isPending}
      onPress={() => reopen.mutate(block.id)}
    />
  );
}
