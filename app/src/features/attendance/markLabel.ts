import type { Mark } from '@university-staff/core/attendance';
import type { TFunction } from 'i18next';
import { wallClock } from '@/platform/clock';
import { UNKNOWN_TIME } from './data/storedBlock';

type Described = { status: Mark['status'] | null } & Pick<Mark, 'source' | 'automatic'>;

export function markLabel(t: TFunction, mark: Described | null | undefined) {
  if (!mark?.status) return t('common.markStatus.unmarked');
  if (mark.automatic) return t('attendance.mark.automatic');
  return mark.source === 'code' ? t('attendance.mark.byCode') : t(`common.markStatus.${mark.status}`);
}

export const markTime = (mark: Mark | null | undefined) =>
  mark && mark.markedAt !== UNKNOWN_TIME ? wallClock(mark.markedAt).time : null;
