import { menuRoutes } from '@university-staff/core/menu';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/platform/clock';
import { invalidateRoutes } from '@/platform/queries';
import { dotted } from '@/platform/text';
import { useRefreshOnReturn } from '@/platform/useRefreshOnReturn';
import { Chips, QueryView, Screen, TabHeader } from '@/ui';
import { chooseSite, useChosenSite } from './chosenSite';
import { useSites } from './queries';
import { NotPublished, SiteMenu } from './SiteMenu';
import { menuWeekOn } from './week';

export function MenuScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const monday = menuWeekOn(today);
  const sites = useSites();
  const chosen = useChosenSite(({ name }) => name);
  useRefreshOnReturn(sites);
  const site = sites.data?.find((name) => name === chosen) ?? sites.data?.[0];
  const week = t(monday > today ? 'menu.nextWeek' : 'menu.thisWeek');

  return (
    <Screen
      header={<TabHeader title={t('common.screens.Menu')} subtitle={dotted(site, week)} />}
      onRefresh={() => invalidateRoutes(menuRoutes.sites, menuRoutes.week)}
    >
      {/* With a site, the age that matters is its menu's. */}
      <QueryView query={sites} quiet={site !== undefined}>
        {(names) =>
          site === undefined ? (
            <NotPublished />
          ) : (
            <>
              <Chips
                label={t('menu.site')}
                options={names.map((name) => ({ value: name, label: name }))}
                value={site}
                onChange={chooseSite}
              />
              <SiteMenu key={today} site={site} monday={monday} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
