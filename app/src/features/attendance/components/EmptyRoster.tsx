import { useTranslation } from 'react-i18next';
import { Empty } from '@/ui';

export function EmptyRoster({ cause }: { cause: 'latest' | 'notYet' | 'noMatch' | 'noStudents' }) {
  const { t } = useTranslation();
  return (
    <Empty
      icon="people-outline"
      title={t(`attendance.empty.${cause}`)}
      message={t(`attendance.empty.${cause}Hint`)}
    />
  );
}
