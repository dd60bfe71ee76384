import { useTranslation } from 'react-i18next';
import { useToday } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { queryClient } from '@/platform/queries';
import { useStaff } from '@/platform/session';
import { capitalize, givenNameOf } from '@/platform/text';
import { DemoMark, Screen, TabHeader } from '@/ui';
import { OfficialHome } from './OfficialHome';
import { TeacherHome } from './TeacherHome';

export function HomeScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const staff = useStaff();
  const today = useToday();
  const header = (
    <TabHeader
      title={t('home.greeting', { name: givenNameOf(staff.name) })}
      subtitle={capitalize(format.day(today, 'long'))}
      trailing={<DemoMark />}
    />
  );
  return (
    <Screen header={header} onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      {staff.role === 'academic' ? <TeacherHome /> : <OfficialHome />}
    </Screen>
  );
}
