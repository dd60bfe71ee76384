import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '@/ui';

export function SharedDeviceFlag() {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Icon name="phone-portrait-outline" size={13} color="warning" />
      <Text variant="metaStrong" color="warning">
        {t('attendance.sharedDevice')}
      </Text>
    </Row>
  );
}
