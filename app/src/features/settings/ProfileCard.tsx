import { useTranslation } from 'react-i18next';
import { useStaff } from '@/platform/session';
import { Avatar, Card, Row, Stack, Text } from '@/ui';

export function ProfileCard() {
  const { t } = useTranslation();
  const staff = useStaff();
  const facts = [
    [t('settings.unit'), staff.unit],
    [t('settings.staffNumber'), staff.staffNumber],
    [t('settings.username'), staff.identityId],
  ];
  return (
    <Card>
      <Stack gap="card">
        <Row gap="card">
          <Avatar name={staff.name} size={56} />
          <Stack grow>
            <Text variant="section">{staff.name}</Text>
            <Text variant="metaStrong" color="accentText">
              {t(`common.role.${staff.role}`)}
            </Text>
          </Stack>
        </Row>
        {facts.map(([label, value]) => (
          <Stack key={label}>
            <Text variant="label">{label}</Text>
            <Text selectable>{value}</Text>
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
