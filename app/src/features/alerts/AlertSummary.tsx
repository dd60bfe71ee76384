import { useNavigation } from '@react-navigation/native';
import type { AlertInput } from '@university-staff/core/alerts';
import type { Block } from '@university-staff/core/attendance';
import { useTranslation } from 'react-i18next';
import { type Course, sectionLabels } from '@/features/courses/course';
import { useFormat } from '@/platform/format';
import { dotted } from '@/platform/text';
import { Button, Card, DetailHeader, HeroCard, Notice, Row, Screen, Text } from '@/ui';
import type { Delivery } from './notifier';

interface Props {
  alert: AlertInput;
  course: Course;
  /** The block that the alert cancels, and its sections that the alert does not reach. */
  block: Block | undefined;
  untold: string[];
}

export function AlertSummary({ alert, course, block, untold, isSent }: Props & { isSent?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Card>
        <Text variant="label">
          {dotted(t(`alerts.categories.${alert.category}`), ...sectionLabels(course, alert.sectionIds))}
        </Text>
        <Text variant="row">{alert.title}</Text>
        <Text>{alert.body}</Text>
      </Card>
      {block && (
        <Notice
          icon="close-circle"
          message={t(isSent || block.state === 'cancelled' ? 'alerts.cancelled' : 'alerts.cancels', {
            when: `${format.day(block.date, 'long')}, ${block.start}`,
          })}
        />
      )}
      {untold.length > 0 && (
        <Notice
          tone="warning"
          message={t('alerts.untold', { sections: sectionLabels(course, untold).join(', ') })}
        />
      )}
    </>
  );
}

export function DeliveryScreen({ delivery, ...summary }: Props & { delivery: Delivery }) {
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
