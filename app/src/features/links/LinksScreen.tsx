import type { LinkItem } from '@university-staff/core/links';
import { useTranslation } from 'react-i18next';
import { useRefreshOnReturn } from '@/platform/useRefreshOnReturn';
import { Empty, QueryView, Screen, SectionTitle, Stack, TabHeader } from '@/ui';
import { LinkRow } from './LinkRow';
import { useLinks } from './queries';

export function LinksScreen() {
  const { t } = useTranslation();
  const links = useLinks();
  useRefreshOnReturn(links);
  return (
    <Screen
      header={<TabHeader title={t('common.screens.Links')} subtitle={t('links.subtitle')} />}
      onRefresh={links.refetch}
    >
      <QueryView query={links}>
        {(items) =>
          items.length > 0 ? (
            <Groups links={items} />
          ) : (
            <Empty icon="link-outline" title={t('links.empty')} message={t('links.emptyHint')} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function Groups({ links }: { links: LinkItem[] }) {
  const groups = [...new Set(links.map(({ group }) => group))];
  return groups.map((group) => (
    <Stack key={group} gap="sm">
      <SectionTitle>{group}</SectionTitle>
      {links
        .filter((link) => link.group === group)
        .map((link) => (
          <LinkRow key={link.id} link={link} />
        ))}
    </Stack>
  ));
}
