import { type Dish, menuDates } from '@university-staff/core/menu';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { useLanguage } from '@/platform/i18n';
import { capitalize } from '@/platform/text';
import { useRefreshOnReturn } from '@/platform/useRefreshOnReturn';
import { Empty, ListRow, QueryView, SectionTitle, Stack, Text } from '@/ui';
import { DayStrip } from './DayStrip';
import { formatPrice } from './price';
import { useMenuWeek } from './queries';

export function SiteMenu({ site, monday }: { site: string; monday: string }) {
  const format = useFormat();
  const today = useToday();
  const week = useMenuWeek(site, monday);
  const [chosen, setChosen] = useState<string>();
  useRefreshOnReturn(week);
  const date = chosen ?? (today < monday ? monday : today);

  return (
    <QueryView query={week}>
      {(menu) =>
        menu ? (
          <>
            <DayStrip dates={menuDates(monday)} value={date} onChange={setChosen} />
            <SectionTitle>{capitalize(format.day(date, 'long'))}</SectionTitle>
            <Dishes dishes={menu.days.find((day) => day.date === date)?.dishes ?? []} />
          </>
        ) : (
          <NotPublished />
        )
      }
    </QueryView>
  );
}

export function NotPublished() {
  const { t } = useTranslation();
  return (
    <Empty
      icon="restaurant-outline"
      title={t('common.refusal.not_published')}
      message={t('menu.notPublishedHint')}
    />
  );
}

function Dishes({ dishes }: { dishes: Dish[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (dishes.length === 0) {
    return <Empty icon="restaurant-outline" title={t('menu.noDishes')} message={t('menu.noDishesHint')} />;
  }
  return (
    <Stack gap="sm">
      {dishes.map(({ name, price }, position) => (
        <ListRow
          key={position}
          title={name}
          trailing={
            <Text variant="row" color="accentText">
              {formatPrice(price, language)}
            </Text>
          }
        />
      ))}
    </Stack>
  );
}
