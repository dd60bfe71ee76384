import type { OutreachActivity } from '@university-staff/core/outreach';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/platform/connection';
import { errorMessage } from '@/platform/errorMessage';
import { Button, Notice } from '@/ui';
import { useMembership } from './queries';

/** Join stays enabled on a full activity: a place may have come free, and only the server knows. */
export function MembershipButton({ activity: { id, joined } }: { activity: OutreachActivity }) {
  const { t } = useTranslation();
  const online = useOnline();
  const membership = useMembership(id);
  const change = joined ? 'leave' : 'join';
  // When only the reply was lost, the refreshed list shows that the change was made after all.
  const failure = membership.variables === change && membership.error;
  return (
    <>
      {!online && <Notice icon="cloud-offline-outline" message={t('common.needsConnection')} />}
      {online && failure && <Notice tone="danger" message={errorMessage(failure)} />}
      <Button
        label={t(`outreach.${change}`)}
        variant={joined ? 'secondary' : 'primary'}
        disabled={!online}
        busy={membership.isPending}
        onPress={() => membership.mutate(change)}
      />
    </>
  );
}
