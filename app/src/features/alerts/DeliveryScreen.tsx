import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, DetailHeader, HeroCard, Notice, Row, Screen, Text } from '@/ui';
import { AlertSummary, type Summary } from './AlertSummary';
import type { Delivery } from './notifier';

export function DeliveryScreen({ delivery, ...summary }: Summary & { delivery: Delivery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={<DetailHeader title={t('alerts.sent')} subtitle={summary.course.name} />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <HeroCard role="status">
        {(['recipients', 'delivered', 'failed'] as const).map((figure, index) => (
          <Row key={figure} spread>
            <Text variant="label" color="heroMuted">
              {t(`alerts.${figure}`)}
            </Text>
            <Text
              variant={index === 0 ? 'figure' : 'section'}
              color={figure === 'delivered' ? 'accent' : 'onHero'}
            >
              {delivery[figure]}
            </Text>
          </Row>
        ))}
      </HeroCard>
      {delivery.failed > 0 && <Notice tone="warning" message={t('alerts.retrying')} />}
      <AlertSummary {...summary} isSent untold={delivery.untoldSectionIds ?? summary.untold} />
    </Screen>
  );
}
