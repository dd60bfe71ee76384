import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/ui';
import { markQueue } from '../data/markQueue';

/** Away from a block, says that its marks are safe but not yet sent, and leads back to it. */
export function WaitingMarks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = markQueue.useItems(({ refusal }) => !refusal).map(({ payload }) => payload);
  const count = new Set(waiting.map(({ blockId, studentId }) => `${blockId}/${studentId}`)).size;
  const latest = waiting.at(-1);
  return (
    latest && (
      <Notice
        icon="cloud-upload-outline"
        message={t('attendance.connection.waiting', { count })}
        onPress={() => navigation.navigate('Block', { blockId: latest.blockId, view: 'manual' })}
      />
    )
  );
}
