import { useNavigation } from '@react-navigation/native';
import type { CampusEvent } from '@university-staff/core/events';
import { useTranslation } from 'react-i18next';
import { useToday, wallClock } from '@/platform/clock';
import { dotted } from '@/platform/text';
import { useRefreshOnReturn } from '@/platform/useRefreshOnReturn';
import { DateBox, Empty, Icon, List, ListRow, QueryView, Screen, TabHeader } from '@/ui';
import { useEvents } from './queries';

export function EventsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const events = useEvents();
  useRefreshOnReturn(events);
  return (
    <Screen
      scroll={false}
      header={<TabHeader title={t('common.screens.Events')} subtitle={t('events.subtitle')} />}
    >
      <QueryView query={events}>
        {(items) => (
          <List
            // A stored list can be days old.
            data={items.filter(({ start }) => wallClock(start).date >= today)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <EventRow event={item} />}
            empty={<Empty icon="ticket-outline" title={t('events.empty')} message={t('events.emptyHint')} />}
            onRefresh={events.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function EventRow({ event: { id, title, start, place } }: { event: CampusEvent }) {
  const navigation = useNavigation();
  const { date, time } = wallClock(start);
  return (
    <ListRow
      leading={<DateBox date={date} />}
      title={title}
      detail={dotted(time, place)}
      trailing={<Icon name="chevron-forward" size={18} color="muted" />}
      onPress={() => navigation.navigate('Event', { id })}
    />
  );
}
