import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { RootParams } from './routes';

/** A screen that the signed-in person lacks is dropped from a link, which then leads Home. */
export const linking: LinkingOptions<RootParams> = {
  prefixes: [createURL('/')],
  config: {
    path: 'app',
    // Puts the tabs under a linked screen, so that its back button has somewhere to go.
    initialRouteName: 'Main',
    screens: {
      SignIn: 'sign-in',
      Main: {
        screens: {
          Tabs: {
            screens: {
              Home: '',
              IdCard: 'id-card',
              News: 'news',
              Courses: 'courses',
              Timetable: 'timetable',
            },
          },
          Outreach: 'outreach',
          Events: 'events',
          Links: 'links',
          Map: 'map',
          Menu: 'menu',
          Settings: 'settings',
        },
      },
      NewsItem: 'news/:id',
      Activity: 'outreach/:id',
      Event: 'events/:id',
      Course: 'courses/:sectionId',
      Notify: 'courses/:sectionId/notify',
      Block: 'blocks/:blockId',
      Projector: 'blocks/:blockId/projector',
      LogbookEditor: 'blocks/:blockId/logbook',
    },
  },
};
