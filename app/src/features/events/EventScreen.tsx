import type { CampusEvent } from '@university-staff/core/events';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '@/navigation/routes';
import { wallClock } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { capitalize } from '@/platform/text';
import { DetailHeader, Empty, Fact, HeroCard, QueryView, Screen, Stack, Text } from '@/ui';
import { useEvents } from './queries';

export function EventScreen({ route }: RootScreenProps<'Event'>) {
  const { t } = useTranslation();
  const events = useEvents();
  const event = events.data?.find(({ id }) => id === route.params.id);
  return (
    <Screen header={<DetailHeader title={t('events.event')} />}>
      <QueryView query={events}>
        {() => (event ? <Details event={event} /> : <Empty icon="ticket-outline" title={t('events.gone')} />)}
      </QueryView>
    </Screen>
  );
}

function Details({ event: { title, description, start, place } }: { event: CampusEvent }) {
  const format = useFormat();
  const { date, time } = wallClock(start);
  return (
    <Stack gap="gutter">
      <HeroCard>
        <Text variant="heading" color="onHero" role="heading" aria-level={2}>
          {title}
        </Text>
        <Fact icon="calendar-outline" onHero>
          {capitalize(format.day(date, 'long'))}
        </Fact>
        <Fact icon="time-outline" onHero>
          {time}
        </Fact>
        <Fact icon="location-outline" onHero>
          {place}
        </Fact>
      </HeroCard>
      <Text selectable>{description}</Text>
    </Stack>
  );
}
