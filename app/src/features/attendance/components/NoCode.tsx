import { useTranslation } from 'react-i18next';
import { useOnline } from '@/platform/connection';
import { Button, Stack, Text } from '@/ui';
import { useBlock } from '../data/registerStore';
import { useOpeningText } from '../useOpeningText';

export interface StartProps {
  isStarting: boolean;
  onStart: () => void;
}

function useExplanation(isStarting: boolean): [title: string, hint: string] {
  const { t } = useTranslation();
  const { block, refusal } = useBlock();
  const isOnline = useOnline();
  const opening = useOpeningText(block);
  if (block.state === 'closed') return [t('attendance.code.closed'), t('attendance.code.closedHint')];
  if (refusal('open')) {
    return block.state === 'scheduled'
      ? [t('attendance.code.early'), opening]
      : [t('attendance.code.ended', { time: block.end }), t('attendance.code.endedHint')];
  }
  if (!isOnline)
    return [
      t('common.needsConnection'),
      t(isStarting ? 'attendance.code.waitingHint' : 'attendance.code.offlineHint'),
    ];
  return block.code
    ? [t('attendance.code.expired'), t('attendance.code.expiredHint')]
    : [t('attendance.code.none'), t('attendance.code.noneHint')];
}

/** On a black ground: why there is no live code, and the button that gets one. */
export function NoCode({ isStarting, onStart }: StartProps) {
  const { t } = useTranslation();
  const { block, refusal } = useBlock();
  const isOnline = useOnline();
  const [title, hint] = useExplanation(isStarting);
  return (
    <Stack gap="card">
      <Stack gap="xs" aria-live="polite">
        <Text variant="title" color="onHero" centered>
          {title}
        </Text>
        <Text color="heroMuted" centered>
          {hint}
        </Text>
      </Stack>
      {!refusal('open') && isOnline && (
        <Button
          variant="light"
          icon={block.code ? 'refresh-outline' : 'keypad-outline'}
          label={t(block.code ? 'attendance.code.new' : 'attendance.code.start')}
          busy={isStarting}
          onPress={onStart}
        />
      )}
    </Stack>
  );
}
