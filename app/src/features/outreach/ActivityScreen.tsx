import { hasEnded, type OutreachActivity } from '@university-staff/core/outreach';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '@/navigation/routes';
import { useNow, wallClock } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { capitalize } from '@/platform/text';
import { DetailHeader, Empty, Happening, QueryView, Screen } from '@/ui';
import { MembershipButton } from './MembershipButton';
import { PlacesBadge } from './PlacesBadge';
import { useActivities } from './queries';

export function ActivityScreen({ route }: RootScreenProps<'Activity'>) {
  const { t } = useTranslation();
  const now = useNow();
  const activities = useActivities();
  const activity = activities.data?.find(({ id }) => id === route.params.id);
  return (
    <Screen
      header={
        <DetailHeader
          title={t('outreach.activity')}
          trailing={activity && <PlacesBadge activity={activity} />}
        />
      }
      footer={activity && !hasEnded(activity, now) && <MembershipButton activity={activity} />}
      onRefresh={activities.refetch}
    >
      <QueryView query={activities}>
        {() =>
          activity ? (
            <Details activity={activity} />
          ) : (
            <Empty icon="people-outline" title={t('outreach.gone')} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function Details({ activity }: { activity: OutreachActivity }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { capacity, placesLeft } = activity;
  const start = wallClock(activity.start);
  const end = wallClock(activity.end);
  const when =
    start.date === end.date
      ? { day: capitalize(format.day(start.date, 'long')), time: `${start.time} – ${end.time}` }
      : {
          day: t('outreach.from', { day: format.day(start.date), time: start.time }),
          time: t('outreach.until', { day: format.day(end.date), time: end.time }),
        };
  const people = t('outreach.taken', { taken: capacity - placesLeft, count: capacity });
  return <Happening {...activity} {...when} people={people} />;
}
