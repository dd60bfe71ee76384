import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Empty, Screen } from '@/ui';
import { useRegister } from '../data/registerStore';
import { useCancellationAlert } from '../useCancellationAlert';
import { RefusedMarks } from './RefusedMarks';

export function NoClass({ header, cause }: { header: ReactNode; cause: 'holiday' | 'cancelled' }) {
  const { t } = useTranslation();
  const block = useRegister((register) => register.block);
  const notify = useCancellationAlert();
  // Whoever cancelled a merged class could tell only their own sections.
  const footer = cause === 'cancelled' && block.sectionIds.length > 1 && notify && (
    <Button variant="secondary" icon="megaphone-outline" label={t('courses.notify')} onPress={notify} />
  );
  return (
    <Screen header={header} footer={footer}>
      <RefusedMarks blockId={block.id} />
      <Empty
        icon={cause === 'holiday' ? 'sunny-outline' : 'close-circle-outline'}
        title={t(`common.refusal.${cause}`)}
        message={t('attendance.noClass')}
      />
    </Screen>
  );
}
