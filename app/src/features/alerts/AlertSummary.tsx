import type { AlertInput } from '@university-staff/core/alerts';
import type { Block } from '@university-staff/core/attendance';
import { useTranslation } from 'react-i18next';
import { type Course, sectionLabels } from '@/features/courses/course';
import { useFormat } from '@/platform/format';
import { dotted } from '@/platform/text';
import { Card, Notice, Text } from '@/ui';

export interface Summary {
  alert: AlertInput;
  course: Course;
  /** The block that the alert cancels, and its sections that the alert does not reach. */
  block: Block | undefined;
  untold: string[];
}

export function AlertSummary({ alert, course, block, untold, isSent }: Summary & { isSent?: boolean }) {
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
