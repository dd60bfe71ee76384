import { useTranslation } from 'react-i18next';
import { Icon, Row, Text, textGrowth } from '@/ui';

export function SharedDeviceFlag() {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Icon name="phone-portrait-outline" size={13} color="warning" />
      <Text variant="metaStrong" color="warning" maxFontSizeMultiplier={textGrowth.limited}>
        {t('attendance.sharedDevice')}
      </Text>
    </Row>
  );
}
