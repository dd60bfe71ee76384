import type { OutreachActivity } from '@university-staff/core/outreach';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '@/navigation/routes';
import { useNow, wallClock } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { capitalize } from '@/platform/text';
import { DetailHeader, Empty, Fact, HeroCard, QueryView, Screen, Stack, Text } from '@/ui';
import { hasEnded } from './activities';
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
  const { title, description, place, capacity, placesLeft } = activity;
  const start = wallClock(activity.start);
  const end = wallClock(activity.end);
  const isOneDay = start.date === end.date;
  return (
    <Stack gap="gutter">
      <HeroCard>
        <Text variant="heading" color="onHero" role="heading" aria-level={2}>
          {title}
        </Text>
        <Fact icon="calendar-outline" onHero>
          {isOneDay
            ? capitalize(format.day(start.date, 'long'))
            : t('outreach.from', { day: format.day(start.date), time: start.time })}
        </Fact>
        <Fact icon="time-outline" onHero>
          {isOneDay
            ? `${start.time} – ${end.time}`
            : t('outreach.until', { day: format.day(end.date), time: end.time })}
        </Fact>
        <Fact icon="location-outline" onHero>
          {place}
        </Fact>
        <Fact icon="people-outline" onHero>
          {t('outreach.taken', { taken: capacity - placesLeft, count: capacity })}
        </Fact>
      </HeroCard>
      <Text selectable>{description}</Text>
    </Stack>
  );
}
