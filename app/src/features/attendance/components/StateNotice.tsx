import { useTranslation } from 'react-i18next';
import { Notice } from '@/ui';
import { useBlock } from '../data/registerStore';
import { useOpeningText } from '../useOpeningText';

/** Says why marking is unavailable and from when, or what a finished block still allows. */
export function StateNotice() {
  const { t } = useTranslation();
  const { block, refusal } = useBlock();
  const opening = useOpeningText(block);
  if (refusal('mark')) return <Notice icon="time-outline" message={opening} />;
  if (block.state === 'incomplete')
    return <Notice tone="warning" message={t('attendance.state.incomplete')} />;
  return (
    block.state === 'closed' && (
      <Notice tone="success" icon="lock-closed-outline" message={t('attendance.state.closed')} />
    )
  );
}
