import { EventInput } from '@university-staff/core/events';
import { HolidayInput } from '@university-staff/core/import';
import { LinkInput } from '@university-staff/core/links';
import { PoiInput, PoiType } from '@university-staff/core/map';
import { MenuInput } from '@university-staff/core/menu';
import { NewsInput } from '@university-staff/core/news';
import { OutreachInput } from '@university-staff/core/outreach';
import {
  ArrayInput,
  BooleanInput,
  DateInput,
  NumberInput,
  SelectInput,
  SimpleFormIterator,
  TextInput,
} from 'react-admin';
import { AddButton, InstantInput } from './fields';
import { pagesOf } from './pages';

const poiTypes = PoiType.options.map((id) => ({ id, name: `poiTypes.${id}` }));
const happening = (
  <>
    <TextInput source="title" />
    <TextInput source="description" multiline minRows={3} />
    <TextInput source="place" />
    <InstantInput source="start" />
  </>
);

export const resources = {
  news: pagesOf(
    NewsInput,
    ['title', 'sourcePortal', 'publishedAt', 'confirmation'],
    <>
      <TextInput source="title" />
      <TextInput source="body" multiline minRows={6} />
      <TextInput source="sourcePortal" />
      <TextInput source="sourceRef" />
      <InstantInput source="publishedAt" />
    </>,
  ),
  events: pagesOf(EventInput, ['title', 'start', 'place'], happening),
  outreach: pagesOf(
    OutreachInput,
    ['title', 'start', 'place', 'capacity'],
    <>
      {happening}
      <InstantInput source="end" />
      <NumberInput source="capacity" />
    </>,
  ),
  pois: pagesOf(
    PoiInput,
    ['name', 'campus', 'addressText'],
    <>
      <TextInput source="name" />
      <SelectInput source="type" choices={poiTypes} />
      <TextInput source="campus" />
      <TextInput source="addressText" />
      <NumberInput source="lat" />
      <NumberInput source="lng" />
    </>,
  ),
  menus: pagesOf(
    MenuInput,
    ['siteName', 'weekStart'],
    <>
      <TextInput source="siteName" />
      <DateInput source="weekStart" />
      <ArrayInput source="days" defaultValue={[]}>
        <SimpleFormIterator disableReordering disableClear addButton={<AddButton label="menu.addDay" />}>
          <DateInput source="date" />
          <ArrayInput source="dishes" defaultValue={[]}>
            <SimpleFormIterator inline disableClear addButton={<AddButton label="menu.addDish" />}>
              <TextInput source="name" />
              <NumberInput source="price" />
            </SimpleFormIterator>
          </ArrayInput>
        </SimpleFormIterator>
      </ArrayInput>
    </>,
  ),
  links: pagesOf(
    LinkInput,
    ['title', 'group', 'url', 'authenticated'],
    <>
      <TextInput source="title" />
      <TextInput source="group" />
      <TextInput source="url" />
      <BooleanInput source="authenticated" />
    </>,
  ),
  holidays: pagesOf(
    HolidayInput,
    ['localName', 'date'],
    <>
      {/* An input named localName would hide the form element's own property of that name. */}
      <TextInput source="localName" slotProps={{ htmlInput: { name: 'holiday' } }} />
      <DateInput source="date" />
    </>,
  ),
};
