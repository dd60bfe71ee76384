import type { PointOfInterest, PoiType } from '@university-staff/core/map';
import { searchFor } from '@university-staff/core/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/platform/text';
import { useRefreshOnReturn } from '@/platform/useRefreshOnReturn';
import {
  Chips,
  Empty,
  Icon,
  type IconName,
  List,
  ListRow,
  QueryView,
  Screen,
  SearchField,
  TabHeader,
} from '@/ui';
import { PlaceSheet } from './PlaceSheet';
import { usePlaces } from './queries';
import { YandexMap } from './YandexMap';

/** No campus has an empty name. */
const EVERY_CAMPUS = '';

const icons: Record<PoiType, IconName> = {
  building: 'business-outline',
  campus: 'map-outline',
  faculty: 'school-outline',
  other: 'location-outline',
};

export function MapScreen() {
  const { t } = useTranslation();
  const places = usePlaces();
  useRefreshOnReturn(places);
  return (
    <Screen
      scroll={false}
      header={<TabHeader title={t('common.screens.Map')} subtitle={t('map.subtitle')} />}
    >
      <QueryView query={places}>
        {(items) =>
          items.length > 0 ? (
            <Finder places={items} onRefresh={places.refetch} />
          ) : (
            <Empty icon="map-outline" title={t('map.empty')} message={t('map.emptyHint')} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function Finder({ places, onRefresh }: { places: PointOfInterest[]; onRefresh: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [chosenCampus, setCampus] = useState(EVERY_CAMPUS);
  const [selectedId, select] = useState<string>();

  const campuses = [...new Set(places.map((place) => place.campus))];
  const campus = campuses.includes(chosenCampus) ? chosenCampus : EVERY_CAMPUS;
  const matches = searchFor(search);
  const shown = places.filter(
    (place) =>
      (campus === EVERY_CAMPUS || place.campus === campus) &&
      matches(place.name, t(`map.type.${place.type}`), place.campus, place.addressText),
  );
  const selected = places.find(({ id }) => id === selectedId);

  return (
    <>
      <SearchField label={t('map.search')} value={search} onChangeText={setSearch} />
      <Chips
        label={t('map.type.campus')}
        options={[
          { value: EVERY_CAMPUS, label: t('common.all') },
          ...campuses.map((name) => ({ value: name, label: name })),
        ]}
        value={campus}
        onChange={setCampus}
      />
      <YandexMap places={places} shown={shown} onSelect={select} />
      <List
        key={campus}
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListRow
            leading={<Icon name={icons[item.type]} size={22} />}
            title={item.name}
            detail={dotted(t(`map.type.${item.type}`), item.campus !== item.name && item.campus)}
            trailing={<Icon name="chevron-forward" size={18} color="muted" />}
            onPress={() => select(item.id)}
          />
        )}
        empty={<Empty icon="search-outline" title={t('map.noMatch')} message={t('map.noMatchHint')} />}
        onRefresh={onRefresh}
      />
      {selected && <PlaceSheet place={selected} onClose={() => select(undefined)} />}
    </>
  );
}
