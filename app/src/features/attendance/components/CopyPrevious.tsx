import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useBlocks } from '@/features/courses/queries';
import { toast } from '@/platform/toast';
import { Button } from '@/ui';
import { blockQuery } from '../data/blockCache';
import { markIfUnmarked, marksToCopy } from '../data/marking';
import type { WaitingMark } from '../data/register';
import { useCurrentRegister, useRegister, useRegisterStore } from '../data/registerStore';

interface Props {
  onCopied: (changes: WaitingMark[]) => void;
}

/** Offered on the second half of a double block, once the first half has marks. */
export function CopyPrevious({ onCopied }: Props) {
  const block = useRegister((register) => register.block);
  const previous = useBlocks().data?.find(
    ({ date, blockNo, sectionIds }) =>
      date === block.date &&
      blockNo === block.blockNo - 1 &&
      sectionIds.some((id) => block.sectionIds.includes(id)),
  );
  return previous && <CopyButton key={previous.id} previousId={previous.id} onCopied={onCopied} />;
}

function CopyButton({ previousId, onCopied }: Props & { previousId: string }) {
  const { t } = useTranslation();
  const currentRegister = useCurrentRegister();
  const store = useRegisterStore(previousId);
  useQuery(blockQuery(previousId));
  const hasMarks = useStore(
    store,
    ({ register }) => register !== null && register.counts.present + register.counts.justified > 0,
  );

  async function copy() {
    const [previous, current] = [store.getState().register, currentRegister()];
    const changes = previous ? marksToCopy(previous, current) : [];
    if (changes.length === 0) toast(t('attendance.bulk.nothingToCopy'));
    else onCopied(await markIfUnmarked(current.block.id, changes));
  }

  return (
    hasMarks && (
      <Button
        variant="secondary"
        icon="copy-outline"
        label={t('attendance.bulk.copy')}
        onPress={() => void copy()}
      />
    )
  );
}
