import { useTranslation } from 'react-i18next';
import { CardField, Holder } from '@/features/idCard';
import { useStaff } from '@/platform/session';
import { HeroCard, Row } from '@/ui';

export function ProfileCard() {
  const { t } = useTranslation();
  const staff = useStaff();
  return (
    <HeroCard>
      <Holder staff={staff} />
      <Row spread wrap>
        <CardField label={t('idCard.staffNumber')} value={staff.staffNumber} />
        <CardField label={t('settings.username')} value={staff.identityId} />
      </Row>
    </HeroCard>
  );
}
