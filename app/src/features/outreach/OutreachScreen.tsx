import { useNavigation } from '@react-navigation/native';
import type { OutreachActivity } from '@university-staff/core/outreach';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow, wallClock } from '@/platform/clock';
import { dotted } from '@/platform/text';
import { useRefreshOnReturn } from '@/platform/useRefreshOnReturn';
import {
  Card,
  DateBox,
  Empty,
  Icon,
  List,
  QueryView,
  Row,
  Screen,
  Segments,
  Stack,
  TabHeader,
  Text,
} from '@/ui';
import { activitiesIn, type Segment, SEGMENTS } from './activities';
import { PlacesBadge } from './PlacesBadge';
import { useActivities } from './queries';

export function OutreachScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const activities = useActivities();
  const [segment, setSegment] = useState<Segment>('mine');
  useRefreshOnReturn(activities);

  const browse = { label: t('outreach.browse'), onPress: () => setSegment('available') };
  const empty = (
    <Empty
      icon="people-outline"
      title={t(`outreach.${segment}.empty`)}
      message={t(`outreach.${segment}.emptyHint`)}
      action={segment === 'mine' ? browse : undefined}
    />
  );

  return (
    <Screen
      scroll={false}
      header={<TabHeader title={t('common.screens.Outreach')} subtitle={t('outreach.subtitle')} />}
    >
      <Segments
        label={t('common.screens.Outreach')}
        options={SEGMENTS.map((value) => ({ value, label: t(`outreach.${value}.label`) }))}
        value={segment}
        onChange={setSegment}
      />
      <QueryView query={activities}>
        {(items) => (
          <List
            key={segment}
            data={activitiesIn(segment, items, now)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ActivityCard activity={item} />}
            empty={empty}
            onRefresh={activities.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function ActivityCard({ activity }: { activity: OutreachActivity }) {
  const navigation = useNavigation();
  const { date, time } = wallClock(activity.start);
  return (
    <Card onPress={() => navigation.navigate('Activity', { id: activity.id })}>
      <Row gap="md">
        <DateBox date={date} />
        <Stack grow gap="xs">
          <Text variant="strong">{activity.title}</Text>
          <Text variant="meta">{dotted(time, activity.place)}</Text>
          <Row>
            <PlacesBadge activity={activity} />
          </Row>
        </Stack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Card>
  );
}
