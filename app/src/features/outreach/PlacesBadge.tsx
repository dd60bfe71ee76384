import { hasEnded, type OutreachActivity } from '@university-staff/core/outreach';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/platform/clock';
import { Badge } from '@/ui';

export function PlacesBadge({ activity }: { activity: OutreachActivity }) {
  const { t } = useTranslation();
  const now = useNow();
  if (hasEnded(activity, now)) return <Badge label={t('outreach.ended')} />;
  if (activity.joined) return <Badge tone="success" icon="checkmark" label={t('outreach.joined')} />;
  if (activity.placesLeft === 0) return <Badge tone="warning" label={t('outreach.full')} />;
  return <Badge tone="accent" label={t('outreach.placesLeft', { count: activity.placesLeft })} />;
}
