import type { BlockState, MarkStatus } from '@university-staff/core/attendance';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';
import type { Tone } from './theme';

export const blockStateTones: Record<BlockState, Tone> = {
  scheduled: 'neutral',
  open: 'accent',
  closed: 'success',
  incomplete: 'warning',
  holiday: 'neutral',
  cancelled: 'danger',
};

export const markStatusTones: Record<MarkStatus, Tone> = {
  present: 'success',
  absent: 'danger',
  justified: 'info',
};

export function BlockStateBadge({ state }: { state: BlockState }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`common.blockState.${state}`)}
      tone={blockStateTones[state]}
      icon={state === 'open' ? 'ellipse' : undefined}
    />
  );
}
