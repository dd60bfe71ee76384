import { EventInput, type CampusEvent } from '@university-staff/core/events';
import { HolidayInput, type StoredHoliday } from '@university-staff/core/holidays';
import { LinkInput, type LinkItem } from '@university-staff/core/links';
import { PoiInput, PoiType, type PointOfInterest } from '@university-staff/core/map';
import { NewsInput, type NewsRecord } from '@university-staff/core/news';
import { OutreachInput, type OutreachActivity } from '@university-staff/core/outreach';
import { BooleanInput, DateInput, NumberInput, RadioButtonGroupInput, TextInput } from 'react-admin';
import { ConfirmationBadge } from './ConfirmationBadge';
import { InstantInput } from './InstantInput';
import type { Kind } from './kind';
import { menus } from './menus';

const news: Kind<NewsRecord> = {
  icon: 'newspaper-outline',
  schema: NewsInput,
  titleOf: ({ title }) => title,
  detailsOf: ({ publishedAt, sourcePortal }, say) => [say.instant(publishedAt), sourcePortal],
  badgeOf: ({ confirmation }) => <ConfirmationBadge confirmation={confirmation} />,
  isUnsettled: ({ confirmation }) => confirmation === 'pending',
  inputs: (
    <>
      <TextInput source="title" />
      <TextInput source="body" multiline minRows={6} />
      <TextInput source="sourcePortal" />
      <TextInput source="sourceRef" helperText="hints.sourceRef" />
      <InstantInput source="publishedAt" hint="hints.publishedAt" />
    </>
  ),
};

const happening = (
  <>
    <TextInput source="title" />
    <TextInput source="description" multiline minRows={3} />
    <TextInput source="place" />
    <InstantInput source="start" />
  </>
);

const events: Kind<CampusEvent> = {
  icon: 'calendar-outline',
  schema: EventInput,
  titleOf: ({ title }) => title,
  detailsOf: ({ start, place }, say) => [say.instant(start), place],
  inputs: happening,
};

const outreach: Kind<OutreachActivity> = {
  icon: 'people-outline',
  schema: OutreachInput,
  titleOf: ({ title }) => title,
  detailsOf: ({ start, place, placesLeft, capacity }, say) => [
    say.instant(start),
    place,
    say.translate('placesLeft', { placesLeft, capacity }),
  ],
  inputs: (
    <>
      {happening}
      <InstantInput source="end" />
      <NumberInput source="capacity" />
    </>
  ),
};

const pois: Kind<PointOfInterest> = {
  icon: 'map-outline',
  schema: PoiInput,
  titleOf: ({ name }) => name,
  detailsOf: ({ type, campus, addressText }, say) => [say.translate(`poiTypes.${type}`), campus, addressText],
  inputs: (
    <>
      <TextInput source="name" />
      <RadioButtonGroupInput
        source="type"
        defaultValue="building"
        choices={PoiType.options.map((id) => ({ id, name: `poiTypes.${id}` }))}
      />
      <TextInput source="campus" helperText="hints.sameName" />
      <TextInput source="addressText" />
      <NumberInput source="lat" helperText="hints.lat" />
      <NumberInput source="lng" helperText="hints.lng" />
    </>
  ),
};

const links: Kind<LinkItem> = {
  icon: 'link-outline',
  schema: LinkInput,
  titleOf: ({ title }) => title,
  detailsOf: ({ group, url, authenticated }, say) => [
    group,
    url,
    authenticated && say.translate('fields.authenticated'),
  ],
  inputs: (
    <>
      <TextInput source="title" />
      <TextInput source="group" helperText="hints.sameName" />
      <TextInput source="url" />
      <BooleanInput source="authenticated" />
    </>
  ),
};

const holidays: Kind<StoredHoliday> = {
  icon: 'sunny-outline',
  schema: HolidayInput,
  titleOf: ({ localName }) => localName,
  detailsOf: ({ date }, say) => [say.day(date)],
  inputs: (
    <>
      {/* An input named localName would hide the form element's own property of that name. */}
      <TextInput source="localName" slotProps={{ htmlInput: { name: 'holiday' } }} />
      <DateInput source="date" helperText="hints.holiday" />
    </>
  ),
};

/** By the name of their routes, in the order of the navigation. */
export const kinds: Record<string, Kind> = { news, events, outreach, pois, menus, links, holidays };
