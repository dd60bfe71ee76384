import type { CampusEvent } from '@university-staff/core/events';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '@/navigation/routes';
import { wallClock } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { capitalize } from '@/platform/text';
import { DetailHeader, Empty, Happening, QueryView, Screen } from '@/ui';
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

function Details({ event }: { event: CampusEvent }) {
  const format = useFormat();
  const { date, time } = wallClock(event.start);
  return <Happening {...event} day={capitalize(format.day(date, 'long'))} time={time} />;
}
