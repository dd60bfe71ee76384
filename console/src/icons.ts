import Event from '@mui/icons-material/EventOutlined';
import EventBusy from '@mui/icons-material/EventBusyOutlined';
import Groups from '@mui/icons-material/GroupsOutlined';
import Link from '@mui/icons-material/LinkOutlined';
import Newspaper from '@mui/icons-material/NewspaperOutlined';
import Place from '@mui/icons-material/PlaceOutlined';
import Restaurant from '@mui/icons-material/RestaurantOutlined';
import UploadFile from '@mui/icons-material/UploadFileOutlined';
import type { ComponentType } from 'react';

export const icons: Record<string, ComponentType> = {
  news: Newspaper,
  events: Event,
  outreach: Groups,
  pois: Place,
  menus: Restaurant,
  links: Link,
  holidays: EventBusy,
  import: UploadFile,
};
